import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';

import { Banner, Button, Icon, Row, Sheet, Text, TextField, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { IMPORT_LIMITS } from '@/models/import/table';

import { useFileDrop } from './useFileDrop';
import type { SourceSteps, Step } from './useSource';

type Props = SourceSteps & { step: Extract<Step, { at: 'choosing' | 'reading' | 'project' }> };

const breaksIn = (text: string): number => text.match(/[\n\t]/g)?.length ?? 0;

/** Import's first step: a file or pasted cells, the wait while they are read, and which of a file's projects. */
export function SourceSheet({ step, start, close, pick, read }: Props): ReactElement {
  const { t } = useTranslation();
  const isOver = useFileDrop(useLatestCallback(read));
  const isDesktop = useIsWide() && Platform.OS === 'web';
  const [typed, setTyped] = useState('');

  function type(text: string): void {
    // Typing adds one break at a time, so this is a paste. It is not kept, since it may be thousands of lines.
    if (breaksIn(text) > breaksIn(typed) + 1) read(text);
    else setTyped(text);
  }

  if (step.at === 'reading') {
    const label = t('import.reading', { name: step.name ?? t('import.choose.pasted') });
    return (
      <Sheet title={t('import.open')} onClose={close}>
        <View role="progressbar" aria-label={label} aria-valuenow={Math.round(step.share * 100)} style={styles.reading}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text style={styles.centred}>{label}</Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${5 + step.share * 95}%` }]} />
          </View>
        </View>
        <Button variant="secondary" label={t('common.cancel')} onPress={start} />
      </Sheet>
    );
  }

  if (step.at === 'project') {
    return (
      <Sheet title={t('import.open')} onClose={close}>
        <Text bold>{t('import.project.question')}</Text>
        <View>
          {step.projects.map(({ name, rows }, project) => (
            <Row
              key={project}
              label={name}
              detail={t('import.project.tasks', { count: rows.length - 1 })}
              trailing={<Icon name="chevron-forward" />}
              onPress={() => step.choose(project)}
            />
          ))}
        </View>
        <Button variant="secondary" label={t('import.project.back')} onPress={start} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('import.open')} onClose={close}>
      {step.fault && <Banner tone="danger" message={t(`import.fault.${step.fault}`, IMPORT_LIMITS)} />}
      <View style={[styles.zone, isOver && styles.zoneUnderFile]}>
        <Icon name="document-attach-outline" size={32} />
        <Button label={t('import.choose.file')} onPress={pick} />
        {isDesktop && <Text secondary>{t('import.choose.drop')}</Text>}
        <Text variant="small" secondary style={styles.centred}>
          {t('import.choose.kinds')}
        </Text>
      </View>
      <TextField
        multiline
        autoFocus={isDesktop}
        label={t('import.choose.paste')}
        placeholder={t('import.choose.pasteHint')}
        autoCorrect={false}
        value={typed}
        onChangeText={type}
      />
      {typed.trim() !== '' && (
        <Button variant="secondary" label={t('import.choose.readPasted')} onPress={() => read(typed)} />
      )}
      <Text variant="small" secondary>
        {t('import.choose.promise')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceAlt,
  },
  zoneUnderFile: { borderColor: colors.primary, backgroundColor: colors.badge },
  centred: { textAlign: 'center', maxWidth: '100%' },
  reading: { alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  track: { alignSelf: 'stretch', height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.primary },
});
