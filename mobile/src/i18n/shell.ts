export const shellText = {
  tabs: { home: 'Home', progress: 'Progress', log: 'Log', ask: 'Ask', settings: 'Settings' },
  storageFailure: {
    title: 'Cairnwell couldn’t open your records',
    message:
      'Nothing has been lost. Check that your phone has free storage and that the app is up to date, then try again. Don’t remove the app: entries that haven’t synced are only on this phone.',
    footnote:
      'In an emergency, call 999. For urgent advice, call 111, or your GP in Northern Ireland.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Cairnwell couldn’t show this screen. Everything you have saved is safe.',
  },
  notFound: {
    title: 'Page not found',
    heading: 'That link doesn’t lead anywhere',
    message: 'It may be out of date.',
  },
  goHome: 'Go to Home',
};
