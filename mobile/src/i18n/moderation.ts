import type { Author } from '@cairnwell/core/moderation';
import { formatNumber } from '@cairnwell/core/numbers';

export const postKindText = {
  recipe: {
    report: 'Report this recipe',
    remove: 'Remove recipe',
    removeConfirmation: {
      title: 'Remove this recipe?',
      message:
        'It will be gone for everyone, with its ratings. Meals already logged stay as they are.',
      confirmLabel: 'Remove',
    },
    removed: 'Recipe removed',
  },
  roadmapItem: {
    report: 'Report this idea',
    remove: 'Withdraw idea',
    removeConfirmation: {
      title: 'Withdraw this idea?',
      message:
        'It will be removed with its votes. If we have already given it a status, it stays with no link to you.',
      confirmLabel: 'Withdraw',
    },
    removed: 'Idea withdrawn',
  },
};

export const moderationText = {
  options: 'Options',
  formatByline({ kind, name }: Author): string {
    if (kind === 'self') return name ? `By you, as ${name}` : 'By you, anonymously';
    return `By ${name ?? (kind === 'official' ? 'Cairnwell' : 'a member')}`;
  },
  report: {
    message:
      'What’s wrong with it? Our moderators will take a look. The author won’t know who reported it.',
    reasons: {
      offensive: 'Offensive or abusive',
      unsafe: 'Unsafe, or medical advice',
      spam: 'Spam or advertising',
      other: 'Something else',
    },
    thanks: 'Reported. Thank you.',
  },
  block: {
    action: 'Block this author',
    confirmation: {
      title: 'Block this author?',
      message:
        'You won’t see their recipes or ideas, and they won’t be told. Named and anonymous posts are blocked separately. You can unblock them in Settings.',
      confirmLabel: 'Block',
    },
    done: 'Author blocked',
  },
  blockList: {
    title: 'Blocked authors',
    anonymous: 'Anonymous member',
    formatSource: (postTitle: string | null): string =>
      postTitle === null ? 'Author of a removed post' : `Author of “${postTitle}”`,
    unblock: 'Unblock',
    formatUnblockLabel: (postTitle: string | null): string =>
      `Unblock the author of ${postTitle ?? 'a removed post'}`,
    unblocked: 'Author unblocked',
    empty: {
      title: 'No one is blocked',
      message: 'To block someone, open one of their recipes or ideas and choose Options.',
    },
  },
  unavailable: {
    title: 'This is no longer available',
    message: 'Its author or a moderator may have removed it.',
    action: 'Go back',
  },
  form: {
    showName: 'Show my name',
    formatShownAs: (name: string): string => `Others will see “By ${name}”.`,
    anonymous: 'Others will see “By a member”.',
    noName: 'Others will see “By a member”. To show a name, add one in Profile.',
    guidelines:
      'Everyone on Cairnwell can read this. Leave out medical advice and personal details.',
    draftRestored: 'We kept your draft.',
    formatLength: (length: number, maxLength: number): string =>
      `${formatNumber(length)} of ${formatNumber(maxLength)} characters`,
  },
};
