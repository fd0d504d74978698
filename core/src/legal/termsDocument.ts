import { MINIMUM_AGE_YEARS } from '../accounts';
import type { LegalDocument } from './legalDocument';

export const termsDocument: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Cairnwell is a free personal diary for adults in the UK. By creating an account, you agree to these terms.',
  updatedOn: '7 January 2027',
  sections: [
    {
      heading: 'Your account',
      blocks: [
        `You must be ${MINIMUM_AGE_YEARS} or over. An account is for one person. Keep your password and codes to yourself, and sign out of all devices if you think someone else has used it.`,
      ],
    },
    {
      heading: 'What Cairnwell does',
      blocks: [
        'Cairnwell records and reminds. It is not a pharmacy, does not prescribe and gives no medical advice. The medical disclaimer is part of these terms.',
      ],
    },
    {
      heading: 'What you share',
      blocks: [
        'Your records are yours. When you share a recipe or an idea, you allow us to show it to other users, and to keep it without your name if you delete your account. Please don’t share:',
        [
          'Medical or dosing advice, or offers to buy or sell medicines.',
          'Anything abusive, unlawful or misleading, or that encourages disordered eating.',
          'Adverts, other people’s personal details, or work that isn’t yours.',
        ],
        'You can report an item and block its author. We may hide content or close an account that breaks these terms.',
      ],
    },
    {
      heading: 'Our responsibility',
      blocks: [
        'We run Cairnwell with reasonable care and skill, but can’t promise that it will always be available or free of faults. Nothing here limits your rights as a consumer, or any liability that the law does not allow us to limit.',
      ],
    },
    {
      heading: 'Changes and ending',
      blocks: [
        'You can delete your account at any time. When these terms change, so does the date on this page. The law and courts of the part of the UK where you live apply.',
      ],
    },
  ],
};
