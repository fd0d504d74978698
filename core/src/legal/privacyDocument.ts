import {
  MINIMUM_AGE_YEARS,
  PENDING_ACCOUNT_LIFETIME_DAYS,
  SESSION_LIFETIME_DAYS,
} from '../accounts';
import type { LegalDocument } from './legalDocument';

export const privacyDocument: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'We keep what you log so that you can see it on your devices. We never sell it or use it for adverts. You can take a copy or delete it at any time.',
  updatedOn: '8 January 2027',
  sections: [
    {
      heading: 'What we keep',
      blocks: [
        [
          'Your account: email address, date of birth, when you joined and gave consent, and either a one-way hash of your password or the identifier that Apple or Google gives us. For Apple we also keep an encrypted token, only to disconnect Cairnwell when you delete your account.',
          'Your treatment: plans, pauses, doses, injection sites, pens and packs with their details, appointments, your clinician’s name and the questions you save.',
          'Other medicines, their schedules and doses, and blood pressure, pulse, blood glucose and HbA1c readings.',
          'Body measurements, daily steps, workouts with their routes and exercises, food and drinks, including alcohol, and your own foods, their barcodes and private recipes.',
          'Check-ins, symptoms, period days if you turn them on, weekly notes, and any note you add to an entry.',
          'Your settings, reminders, current and earlier goals, and the profile details you choose to add.',
          'When each entry or part of one last changed, the original values of an imported entry that you corrected, when a source was switched off, and roughly how much you store. A check-in remembers a symptom that you unticked until you remove that check-in.',
          'The name of each file you import, and the rows you confirm. The file itself stays on your phone.',
          'Your conversation with the coach, including the topic and period of a question about your records, and any reply you report with the question before it. A report stays when you clear the conversation.',
          'Your recipes, roadmap ideas, ratings, votes, follows, reports and blocks.',
        ],
        'Your records are stored on your phone and on our server. Unsaved drafts and snoozed reminders stay on your phone, and widgets and the watch app hold a summary. Signing out on a phone clears that phone, its widgets and its watch, except that the watch keeps entries it hasn’t sent, hidden, until you sign in again or the phone learns that your account is deleted. A phone that is signed out from another device, or through lack of use, keeps its copy.',
      ],
    },
    {
      heading: 'App lock and discreet mode',
      blocks: [
        'App lock asks your phone to check your face, fingerprint or passcode. Cairnwell learns only whether the check passed. Discreet mode changes what is shown, and not what is stored.',
      ],
    },
    {
      heading: 'Why we may keep it',
      blocks: [
        `We need your account details to provide the service you asked for, and to check that you are ${MINIMUM_AGE_YEARS} or over. We keep health information only with your explicit consent.`,
        'We have a legitimate interest in keeping Cairnwell safe and working. To limit abuse, we count requests against a one-way hash of your account, email or network address for about a day. Our server’s log holds no health information, email addresses or network addresses.',
        'We put no adverts, analytics or tracking in the app.',
      ],
    },
    {
      heading: 'Apple Health and Health Connect',
      blocks: [
        'If you allow it, Cairnwell reads body measurements, blood pressure, blood glucose, workouts, routes, steps and active energy, and saves the workouts you record. Imported measurements, readings, workouts and daily step totals, starting with up to a year of steps, become part of your account’s records. Active energy for the day stays on your phone. We use them only to show them to you, and never for advertising.',
        'You can stop future imports from any source, or take back access in your phone’s settings.',
      ],
    },
    {
      heading: 'Microphone, camera and location',
      blocks: [
        'When you speak a meal, your phone’s speech service turns it into text, and may send the audio to Apple or Google to do so. We never receive the audio.',
        'The camera is used only while Scan is open, and no picture is kept or sent. To find packaged foods, our server receives the barcode or the words you search for, and neither stores nor logs them. Open Food Facts receives nothing.',
        'Your location is used only while you record a workout, to draw its route.',
      ],
    },
    {
      heading: 'Who else handles it',
      blocks: [
        [
          'Our hosting provider stores our database, and our email provider delivers your codes.',
          'If you agree to use the coach, our AI provider, named under “Who we are”, receives the conversation and the date. It is not sent your account details or anything you have logged: answers from your records are worked out on your phone.',
          'Sentry receives crash reports: the kind of error, where in the app’s code it happened, and the app and phone versions. They hold nothing that you typed or logged.',
          'Google supplies the map behind a workout route, so it learns which area is on screen.',
          'On Android, Google’s ML Kit reads barcodes on your phone. It sends Google usage figures, such as your phone’s model and how fast it ran, and never a picture.',
          'If you sign in with Apple or Google, they know that you use Cairnwell. They receive none of your records.',
          'Other users see the recipes and ideas you share, with your name only if you choose to show it. Our moderators see shared and reported content, and not your health records.',
        ],
      ],
    },
    {
      heading: 'How long we keep it',
      blocks: [
        'We keep your records until you remove them or delete your account. Deleting your account signs out every device at once. Your data is normally erased within minutes, and always within 30 days. Recipes and ideas that you shared stay, with no link to you.',
        'When you delete or withdraw something, or change your password, we keep the kind of change, its time and a one-way hash of its identifier for as long as our backups, so that restoring one doesn’t undo it. That includes the hash of a deleted account.',
        `If you are under ${MINIMUM_AGE_YEARS}, we delete the account at once. The phone keeps only the time at which that happened, so that it can refuse new accounts for 24 hours.`,
        `An account that is never finished is deleted after ${PENDING_ACCOUNT_LIFETIME_DAYS} days, and an unconfirmed email address after about a day. A device is signed out after ${SESSION_LIFETIME_DAYS} days without use. We keep a random code for it for ten more years, so that it can still be told to erase a deleted account.`,
      ],
    },
    {
      heading: 'Your rights',
      blocks: [
        'You can correct any entry in the app. Under Profile, then Legal & policies, you can export your data, withdraw your consent or delete your account.',
        'You can also ask us to restrict how we use your information, object to its use, or ask where our providers hold it. If you are unhappy with our answer, you can complain to the Information Commissioner’s Office at ico.org.uk.',
      ],
    },
  ],
};
