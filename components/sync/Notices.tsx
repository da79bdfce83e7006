import { type ReactElement, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { size } from '@/constants/theme';
import { useIsDragging } from '@/hooks/useIsDragging';
import { useTranslation } from '@/hooks/useTranslation';

import { bannerStyles } from './bannerStyles';
import { ConflictNotice } from './ConflictNotice';
import { ProjectBanners } from './ProjectBanners';

/** Folding a banner of two lines would gain next to nothing. */
const LEAST_ROOM = 52;

/** A project's banners. When they would leave no room for the cards, they fold behind one line. */
export function Notices(): ReactElement {
  const { t } = useTranslation();
  const dragging = useIsDragging();
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(0);
  const [needed, setNeeded] = useState(0);
  const [unfolded, setUnfolded] = useState(false);
  const crowded = needed > Math.max(windowHeight - size.tall, LEAST_ROOM);
  const folded = crowded && !unfolded;
  return (
    <View
      // A notice that arrives during a drag waits for the drop, since it would push the board down.
      style={dragging && { height, overflow: 'hidden' }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {crowded && (
        <Banner
          message={t('sync.notices.title')}
          action={{ label: t(folded ? 'sync.notices.show' : 'sync.notices.hide'), onPress: () => setUnfolded(folded) }}
          style={bannerStyles.strip}
        />
      )}
      <ScrollView
        aria-hidden={folded}
        bounces={false}
        style={[styles.list, crowded && { maxHeight: windowHeight / 2 }, folded && styles.folded]}
        onContentSizeChange={(_, contentHeight) => setNeeded(contentHeight)}
      >
        <ProjectBanners />
        <ConflictNotice />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  // Still laid out, so that it is known when they fit again, but out of the Tab key's way.
  folded: { maxHeight: 0, ...(Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle)) },
});
