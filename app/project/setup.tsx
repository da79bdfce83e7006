import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ImportOffer } from '@/components/import/ImportOffer';
import { Codes } from '@/components/setup/Codes';
import { Companies } from '@/components/setup/Companies';
import { Locations } from '@/components/setup/Locations';
import { ProjectCard } from '@/components/setup/ProjectCard';
import { DeleteProject } from '@/components/setup/DeleteProject';
import { Team } from '@/components/setup/Team';
import { BelowTheFold, Page, View } from '@/components/ui';
import { DaysOffCard } from '@/components/waiting/DaysOffCard';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';

export function SetupScreen(): ReactElement {
  const wide = useIsWide();
  return (
    <Page maxWidth={1100}>
      <View style={[styles.stack, wide && styles.columns]}>
        <View style={[styles.stack, wide && styles.column]}>
          <ImportOffer />
          <Companies />
          <BelowTheFold>
            <Locations />
            <Codes />
          </BelowTheFold>
        </View>
        <View style={[styles.stack, wide && styles.column]}>
          <BelowTheFold>
            <Team />
            <ProjectCard />
            <DaysOffCard />
            <DeleteProject />
          </BelowTheFold>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
