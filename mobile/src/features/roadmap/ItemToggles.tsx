import { setFollowEndpoint, setVoteEndpoint, type RoadmapItem } from '@cairnwell/core/roadmap';
import type { LucideIcon } from 'lucide-react-native';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '@/data';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  PressTarget,
  radii,
  showToast,
  spaces,
  Typography,
  useAppTheme,
  WrapRow,
} from '@/design';
import { describeError } from '@/features/common';
import { useUnavailablePostHandler } from '@/features/moderation';
import { roadmapText } from '@/i18n/roadmap';
import { useCacheItem } from './useCacheItem';

interface TogglePillProps {
  label: string;
  text: string;
  icon: LucideIcon;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function TogglePill({
  label,
  text,
  icon: Icon,
  isChecked,
  onChange,
}: TogglePillProps): ReactElement {
  const styles = useStyles();
  const colorName = isChecked ? 'onAccent' : 'accent';
  const color = useAppTheme().colors[colorName];
  return (
    <PressTarget
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.pill, isChecked && styles.checkedPill]}
    >
      <Icon size={18} color={color} fill={isChecked ? color : 'none'} />
      <Typography variant="label" color={colorName}>
        {text}
      </Typography>
    </PressTarget>
  );
}

/** Each toggle shows its requested value at once, and reverts if the request fails. */
export function ItemToggles({ item }: { item: RoadmapItem }): ReactElement {
  const text = roadmapText.item;
  const params = { id: item.id };
  const handleUnavailablePost = useUnavailablePostHandler();
  const options = {
    // Mutations with one scope run in order.
    scope: { id: item.id },
    onSuccess: useCacheItem(),
    onError(error: Error) {
      handleUnavailablePost(error);
      showToast({ message: describeError(error) });
    },
  };
  const vote = useEndpointMutation(setVoteEndpoint, options);
  const follow = useEndpointMutation(setFollowEndpoint, options);
  const { hasVoted } = vote.isPending ? vote.variables.body : item;
  const { isFollowing } = follow.isPending ? follow.variables.body : item;
  const voteCount = item.voteCount - Number(item.hasVoted) + Number(hasVoted);
  return (
    <WrapRow>
      <TogglePill
        label={text.formatVoteLabel(item.title, voteCount)}
        text={text.formatVoteCount(voteCount)}
        icon={ArrowBigUp}
        isChecked={hasVoted}
        onChange={(isChecked) => vote.mutate({ params, body: { hasVoted: isChecked } })}
      />
      <TogglePill
        label={text.formatFollowLabel(item.title)}
        text={isFollowing ? text.following : text.follow}
        icon={Bell}
        isChecked={isFollowing}
        onChange={(isChecked) => follow.mutate({ params, body: { isFollowing: isChecked } })}
      />
    </WrapRow>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.sm,
    minWidth: '48%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spaces.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  checkedPill: { backgroundColor: colors.accent },
}));
