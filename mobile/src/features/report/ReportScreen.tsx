import {
  DEFAULT_REPORT_OPTIONS,
  listAvailableSections,
  REPORT_PERIODS,
  REPORT_PRESETS,
} from '@cairnwell/core/report';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/data';
import {
  Chip,
  LoadingIndicator,
  OptionGroup,
  ScreenLayout,
  SectionTitle,
  StatusMessage,
  WrapRow,
} from '@/design';
import { NoTrackersCard } from '@/features/common';
import { reportPeriodNames, reportSectionNames, reportText } from '@/i18n/report';
import { ReportPreview } from './ReportPreview';
import { SharePdfButton } from './SharePdfButton';
import { useSummaryDocument } from './useSummaryDocument';

export function ReportScreen(): ReactElement {
  const [preset, setPreset] = useState(DEFAULT_REPORT_OPTIONS.preset);
  const [period, setPeriod] = useState(DEFAULT_REPORT_OPTIONS.period);
  const [includedSections, setIncludedSections] = useState(DEFAULT_REPORT_OPTIONS.includedSections);
  const sectionNames = listAvailableSections(useProfile().enabledFeatures);
  const summary = useSummaryDocument({ preset, period, includedSections });
  if (sectionNames.length === 0) {
    return (
      <ScreenLayout title={reportText.title}>
        <NoTrackersCard text={{ title: reportText.emptyTitle, message: reportText.noTrackers }} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={reportText.title} footer={<SharePdfButton summary={summary} />}>
      {sectionNames.includes('plan') && (
        <OptionGroup
          label={reportText.preset}
          appearance="segments"
          options={REPORT_PRESETS.map((value) => ({ value, label: reportText.presets[value] }))}
          value={preset}
          onChange={setPreset}
        />
      )}
      {preset === 'review' && (
        <>
          <OptionGroup
            label={reportText.period}
            appearance="segments"
            options={REPORT_PERIODS.map((value) => ({ value, label: reportPeriodNames[value] }))}
            value={period}
            onChange={setPeriod}
          />
          <SectionTitle>{reportText.sections}</SectionTitle>
          <WrapRow role="group" aria-label={reportText.sections}>
            {sectionNames.map((name) => (
              <Chip
                key={name}
                role="checkbox"
                label={reportSectionNames[name]}
                isSelected={includedSections[name]}
                onPress={() =>
                  setIncludedSections((current) => ({ ...current, [name]: !current[name] }))
                }
              />
            ))}
          </WrapRow>
        </>
      )}
      {summary?.sections.length === 0 ? (
        <StatusMessage
          icon={FileText}
          title={reportText.emptyTitle}
          message={reportText.noSections}
        />
      ) : (
        <>
          <SectionTitle>{reportText.preview}</SectionTitle>
          {summary ? <ReportPreview {...summary} /> : <LoadingIndicator />}
        </>
      )}
    </ScreenLayout>
  );
}
