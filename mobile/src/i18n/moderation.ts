import type { Author } from '@cairnwell/core/moderation';
import { formatNumber } from '@cairnwell/core/numbers';

const HIDE_MESSAGE =
  'It was shared without a name, so only this post is hidden. You can show it again from Blocked authors in Settings.';

export const postKindText = {
  recipe: {
    report: 'Report this recipe',
    hide: {
      action: 'Hide this recipe',
      confirmation: { title: 'Hide this recipe?', message: HIDE_MESSAGE, confirmLabel: 'Hide' },
      done: 'Recipe hidden',
    },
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
    hide: {
      action: 'Hide this idea',
      confirmation: { title: 'Hide this idea?', message: HIDE_MESSAGE, confirmLabel: 'Hide' },
      done: 'Idea hidden',
    },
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
      'What’s wrong with it? Our moderators will take a look, and you won’t see it again. The author won’t know who reported it.',
    reasons: {
      offensive: 'Offensive or abusive',
      unsafe: 'Unsafe, or medical advice',
      spam: 'Spam or advertising',
      other: 'Something else',
    },
    formatAlsoBlock: (name: string): string => `Also block ${name}`,
    thanks: 'Reported. Thank you.',
  },
  block: {
    action: 'Block this author',
    confirmation: {
      title: 'Block this author?',
      message:
        'You won’t see the recipes or ideas that they share with a name, and they won’t be told. You can unblock them in Settings.',
      confirmLabel: 'Block',
    },
    done: 'Author blocked',
  },
  blockList: {
    title: 'Blocked authors',
    author: {
      formatSource: (postTitle: string | null): string =>
        postTitle === null ? 'Author of a removed post' : `Author of “${postTitle}”`,
      unblock: 'Unblock',
      formatUnblockLabel: (postTitle: string | null): string =>
        `Unblock the author of ${postTitle ?? 'a removed post'}`,
      unblocked: 'Author unblocked',
    },
    post: {
      title: 'Hidden post',
      formatSource: (postTitle: string | null): string =>
        postTitle === null ? 'It has since been removed' : `“${postTitle}”, by a member`,
      unblock: 'Show again',
      formatUnblockLabel: (postTitle: string | null): string =>
        `Show again: ${postTitle ?? 'a removed post'}`,
      unblocked: 'No longer hidden',
    },
    empty: {
      title: 'No one is blocked',
      message: 'To block someone, open one of their recipes or ideas and choose Options.',
    },
  },
  withheld:
    'Sorry, we lost your last edit when we restored our service. Only you can see this earlier version until you save or share it again.',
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
