import { HELPLINES } from '../helplines';
import type { LegalDocument } from './legalDocument';

export const medicalDisclaimer: LegalDocument = {
  title: 'Medical disclaimer',
  summary:
    'Cairnwell records and reminds. Decisions about your medication stay with you and your clinician.',
  updatedOn: '7 January 2027',
  sections: [
    {
      heading: 'If you need help now',
      blocks: [
        [
          `In an emergency, call ${HELPLINES.emergency.contact}.`,
          `For urgent advice, call ${HELPLINES.nhs111.contact}. In Northern Ireland, call your GP or out-of-hours service.`,
          `To talk to someone at any hour, call Samaritans on ${HELPLINES.samaritans.contact}.`,
        ],
        'Nobody monitors what you log or what you write to the coach.',
      ],
    },
    {
      heading: 'No medical advice',
      blocks: [
        'Cairnwell does not diagnose, prescribe or work out doses. Your next dose and reminders repeat the plan that you entered. Follow your clinician’s instructions and the leaflet that came with your medicine.',
        'The coach is an AI. It can be wrong, and it does not answer questions about medicines or symptoms. Ask your clinician or pharmacist.',
      ],
    },
    {
      heading: 'Reminders and estimates',
      blocks: [
        'Your phone can delay or silence a reminder, so don’t rely on it alone. Nutrition, body composition, distance and energy figures are estimates.',
      ],
    },
    {
      heading: 'Side effects',
      blocks: [
        `Tell your clinician or pharmacist about side effects. You can also report them at ${HELPLINES.yellowCard.contact}.`,
      ],
    },
  ],
};
