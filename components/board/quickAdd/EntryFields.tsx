import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Segmented, Select, TextField } from '@/components/ui';
import type { ShownWeek } from '@/hooks/board/useShownWeek';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { LENGTHS } from '@/models/board/choices';
import { inLaneOrder } from '@/models/plan/laneOrder';
import type { QuickAddValues } from '@/models/board/quickAdd';
import { ownersFor } from '@/models/plan/owners';
import { editableCompanies } from '@/models/plan/rights';
import { live, locationPath, locationTree } from '@/models/plan/setup';

import { joinParts } from '@/models/text';
import { ROOM_SCREEN } from '../metrics';

interface Props {
  entry: QuickAddValues;
  onChoose(values: Partial<QuickAddValues>): void;
}

/** Quick add's company, day, location and length. */
export function PlaceFields({ entry, shown, onChoose }: Props & { shown: ShownWeek }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWindowDimensions().width >= ROOM_SCREEN;
  const setup = useSetup();
  const me = useMe();
  const dayPattern = shown.weeks.length > 1 ? 'EEE d MMM' : 'EEE d';
  const length = {
    label: t('board.add.length'),
    value: entry.days,
    onChange: (value: number) => onChoose({ days: value }),
    options: LENGTHS.map((count) => ({
      value: count,
      label: t(wide ? 'board.add.daysShort' : 'board.add.days', { count }),
    })),
  };
  return (
    <>
      <Select
        hideLabel
        label={t('board.add.company')}
        value={entry.companyId}
        options={inLaneOrder(editableCompanies(setup, me)).map(({ id, name }) => ({ value: id, label: name }))}
        onChange={(companyId) => onChoose({ companyId })}
        style={styles.broad}
      />
      <Select
        hideLabel
        label={t('board.add.day')}
        value={entry.column}
        options={[
          ...shown.days.map((day, column) => ({ value: column, label: format.day(day, dayPattern) })),
          { value: null, label: t('moves.backlog.title') },
        ]}
        onChange={(column) => onChoose({ column })}
        style={styles.slim}
      />
      <Select
        hideLabel
        label={t('board.add.location')}
        value={entry.locationId}
        options={locationTree(setup).map(({ id }) => ({ value: id, label: locationPath(setup, id) }))}
        onChange={(locationId) => onChoose({ locationId })}
        style={styles.broad}
      />
      {entry.column !== null &&
        (wide ? (
          <Segmented {...length} style={styles.lengths} />
        ) : (
          <Select hideLabel {...length} style={styles.slim} />
        ))}
    </>
  );
}

interface DetailProps extends Props {
  crewError?: string;
  onCrew(text: string): void;
  onSubmit(): void;
}

/** Quick add's owner, code and crew. */
export function DetailFields({ entry, crewError, onChoose, onCrew, onSubmit }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const codes = live(setup.workBreakdowns);
  return (
    <>
      <Select
        hideLabel
        label={t('board.add.owner')}
        value={entry.ownerId}
        options={[
          ...(entry.column === null ? [{ value: null, label: t('board.add.noOwner') }] : []),
          ...ownersFor(setup, entry.companyId).map(({ userId, displayName }) => ({
            value: userId,
            label: displayName,
          })),
        ]}
        onChange={(ownerId) => onChoose({ ownerId })}
        style={styles.broad}
      />
      {codes.length > 0 && (
        <Select
          hideLabel
          label={t('board.add.code')}
          value={entry.wbsId}
          options={[
            { value: null, label: t('board.add.noCode') },
            ...codes.map(({ id, code, title }) => ({ value: id, label: joinParts([code, title]) })),
          ]}
          onChange={(wbsId) => onChoose({ wbsId })}
          style={styles.broad}
        />
      )}
      <TextField
        hideLabel
        icon="people-outline"
        label={t('board.add.crew')}
        placeholder={t('board.add.crew')}
        inputMode="numeric"
        value={entry.crew}
        error={crewError}
        onChangeText={onCrew}
        onSubmitEditing={onSubmit}
        style={styles.crew}
      />
    </>
  );
}

const styles = StyleSheet.create({
  broad: { flexGrow: 2, flexBasis: 140 },
  slim: { flexGrow: 1, flexBasis: 104 },
  crew: { flexGrow: 1, flexBasis: 104, width: 104 },
  lengths: { width: 340 },
});
