import type { CsvLine, ImportRow, RowCorrection, RowError } from '@cairnwell/core/csvImport';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile, useToday } from '@/data';
import {
  IconButton,
  MenuRow,
  NoticeBanner,
  OptionGroup,
  spaces,
  SwitchRow,
  Tag,
  trackerIcons,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { describeRowProblem, importReviewText as text } from '@/i18n/importReview';
import { formatRowDetails, formatRowValue, formatSource } from './formatRow';
import type { RowItem } from './useReviewItems';

const TRACKERS_BY_TYPE = {
  dose: 'medication',
  weight: 'weight',
  bodyFat: 'weight',
  waist: 'weight',
  symptom: 'wellbeing',
} as const;

type Decision = keyof typeof text.decisions;

interface CorrectableRowProps {
  source: ImportRow | RowError;
  onOpenCorrection: () => void;
  children: ReactNode;
}

interface EntryRowProps extends Pick<CorrectableRowProps, 'onOpenCorrection'> {
  item: RowItem;
  onSelect: (isSelected: boolean) => void;
  onCorrect: (correction: RowCorrection) => void;
}

function CorrectableRow({ source, onOpenCorrection, children }: CorrectableRowProps): ReactElement {
  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        <IconButton
          label={text.correction.formatOpen(source.type, source.lineNumber)}
          icon={Pencil}
          color="textSecondary"
          onPress={onOpenCorrection}
        />
      </View>
      <Typography variant="caption">{formatSource(source)}</Typography>
    </View>
  );
}

/** A row that needs review has a choice with no default; any other has a switch. */
export function EntryRow({
  item: { row, match, reason, isSelected, isCorrected },
  onSelect,
  onCorrect,
  onOpenCorrection,
}: EntryRowProps): ReactElement {
  const title = formatRowValue(row, useProfile().weightUnit);
  const details = formatRowDetails(row, useToday());
  const tagText = match ? text.matches[match] : isCorrected ? text.correction.corrected : null;
  const label = joinLabelParts(title, details, tagText, formatSource(row));
  const tracker = TRACKERS_BY_TYPE[row.type];
  const icon = useIsStackedLayout() ? undefined : trackerIcons[tracker];
  const heading = { icon, color: tracker, title, titleVariant: 'label' } as const;
  const content = (
    <>
      <Typography variant="captionStrong">{details}</Typography>
      {tagText ? (
        <View style={styles.tag}>
          <Tag label={tagText} tone="accent" />
        </View>
      ) : null}
    </>
  );

  function changeDecision(decision: Decision): void {
    if (decision === 'include' || decision === 'exclude') onSelect(decision === 'include');
    else if (row.type === 'dose' && row.status === decision) onSelect(true);
    else onCorrect({ status: decision });
  }

  if (!reason) {
    return (
      <CorrectableRow source={row} onOpenCorrection={onOpenCorrection}>
        <SwitchRow
          {...heading}
          accessibilityLabel={label}
          value={isSelected === true}
          onChange={onSelect}
        >
          {content}
        </SwitchRow>
      </CorrectableRow>
    );
  }
  const decisions: Decision[] =
    row.type === 'dose' ? ['taken', 'skipped', 'exclude'] : ['include', 'exclude'];
  const selectedDecision = row.type === 'dose' ? row.status : 'include';
  return (
    <View style={styles.question}>
      <CorrectableRow source={row} onOpenCorrection={onOpenCorrection}>
        <MenuRow {...heading}>{content}</MenuRow>
      </CorrectableRow>
      <NoticeBanner message={text.reasons[reason]} />
      <OptionGroup
        label={label}
        appearance="segments"
        options={decisions.map((value) => ({ value, label: text.decisions[value] }))}
        value={isSelected === undefined ? null : isSelected ? selectedDecision : 'exclude'}
        onChange={changeDecision}
      />
    </View>
  );
}

export function ProblemRow({
  error,
  onOpenCorrection,
}: { error: RowError } & Pick<CorrectableRowProps, 'onOpenCorrection'>): ReactElement {
  const icon = useIsStackedLayout() ? undefined : CircleAlert;
  return (
    <CorrectableRow source={error} onOpenCorrection={onOpenCorrection}>
      <MenuRow icon={icon} color="error" title={describeRowProblem(error)} />
    </CorrectableRow>
  );
}

export function UnreadLineRow({ line }: { line: CsvLine }): ReactElement {
  const icon = useIsStackedLayout() ? undefined : CircleMinus;
  return (
    <MenuRow
      icon={icon}
      color="textSecondary"
      title={text.unreadLine}
      subtitle={formatSource(line)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spaces.sm },
  entry: { paddingBottom: spaces.md },
  content: { flex: 1 },
  question: { gap: spaces.sm, paddingBottom: spaces.lg },
  tag: { marginTop: spaces.xs },
});
