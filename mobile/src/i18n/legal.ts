export const legalText = {
  title: 'Legal & policies',
  subtitle: 'Privacy, export and deleting your account',
  policies: 'Policies',
  yourData: 'Your data',
  formatUpdatedOn: (date: string): string => `Updated ${date}`,
};
