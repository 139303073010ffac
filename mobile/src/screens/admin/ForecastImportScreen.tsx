import type { SavedForecast } from '@atiya/core/schemas/conditions';
import { importFileSchema } from '@atiya/core/schemas/importFile';
import { formatInstant } from '@atiya/core/time/formatting';
import { getCalendarDate } from '@atiya/core/time/timeZone';
import { type ReactElement, useState } from 'react';

import { FileTextField } from '@/components/form/FileTextField';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useForecastImport } from '@/features/conditions/useForecastMutations';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/utils/formatCount';

function summarizeImport(result: SavedForecast): string {
  const { rowCount, siteCount, skippedRowCount, firstHourAt, lastHourAt } = result;
  const period = [firstHourAt, lastHourAt]
    .map((time) => formatInstant(time, 'dateTime', 'society'))
    .join(' to ');
  const summary = `Imported ${formatCount(rowCount, 'row')} for ${formatCount(siteCount, 'site')}: ${period} IST.`;
  if (skippedRowCount === 0) return summary;
  return `${summary} Left out ${formatCount(skippedRowCount, 'row')} over a day old.`;
}

export function ForecastImportScreen(): ReactElement {
  const forecastImport = useForecastImport();
  const today = getCalendarDate(useNow(), 'society');
  const [result, setResult] = useState<SavedForecast>();
  const form = useForm({
    initialValues: { text: '' },
    schema: importFileSchema,
    onSubmit: forecastImport.submit,
    onSuccess(savedForecast) {
      setResult(savedForecast);
      form.resetForm();
    },
  });

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title="Import a forecast"
      subtitle="One row for each site and hour."
      form={form}
      submitLabel="Import forecast"
      footer={
        result &&
        !form.dirty && (
          <Notice
            tone="success"
            icon="checkmark-circle-outline"
            message={summarizeImport(result)}
          />
        )
      }
    >
      <FileTextField
        name="text"
        label="CSV text"
        placeholder={`site,time,cloud,seeing\nImphal,${today} 21:00,20,4`}
        hint="A time with no zone is read as IST."
      />
      <SectionHeader title="Columns" />
      <RowGroup>
        <ListRow
          title="site"
          subtitle="Imphal or a dark-sky spot. For any other place, use lat and lng columns."
        />
        <ListRow title="time" subtitle={`The start of the hour, such as ${today} 21:00`} />
        <ListRow title="cloud" subtitle="Cover from 0 to 100, with or without %" />
        <ListRow title="seeing" subtitle="From 1 (turbulent) to 5 (steady)" />
      </RowGroup>
    </FormScreenLayout>
  );
}
