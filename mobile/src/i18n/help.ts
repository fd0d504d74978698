import type { HelplineName } from '@cairnwell/core/helplines';

export const helpText = {
  title: 'Help',
  rowSubtitle: 'Urgent care and someone to talk to',
  sections: {
    urgent: 'Urgent, but not an emergency',
    distress: 'Someone to talk to',
    eating: 'Worried about your eating',
    sideEffects: 'Side effects',
  },
  footnote: 'For questions about your medicine, speak to your clinician or pharmacist.',
  neutralFootnote: 'For questions about your health, speak to your GP or a pharmacist.',
  shortNames: { emergency: '999', nhs111: '111', samaritans: 'Samaritans' },
  formatCall: (contact: string): string => `Call ${contact}`,
  formatOpen: (contact: string): string => `Open ${contact}`,
  formatOpenFailure: (contact: string): string =>
    `This device couldn’t open that. Use a phone to reach ${contact}.`,
};

const BEAT_HOURS = 'Weekdays, 3pm to 8pm';

export const helplineText: Record<HelplineName, { title: string; subtitle: string }> = {
  emergency: {
    title: 'In an emergency',
    subtitle: 'If someone is seriously ill or a life is at risk.',
  },
  nhs111: { title: 'NHS 111', subtitle: 'England, Scotland and Wales' },
  northernIrelandUrgentCare: {
    title: 'Northern Ireland',
    subtitle: 'Call your GP, your local out-of-hours service or Phone First',
  },
  samaritans: { title: 'Samaritans', subtitle: 'Always open' },
  lifeline: { title: 'Lifeline', subtitle: 'Northern Ireland, always open' },
  beatEngland: { title: 'Beat England', subtitle: BEAT_HOURS },
  beatScotland: { title: 'Beat Scotland', subtitle: BEAT_HOURS },
  beatWales: { title: 'Beat Wales', subtitle: BEAT_HOURS },
  beatNorthernIreland: { title: 'Beat Northern Ireland', subtitle: BEAT_HOURS },
  yellowCard: { title: 'Yellow Card', subtitle: 'Report a suspected side effect to the MHRA' },
};
