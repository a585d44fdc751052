import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { SERVER_ORIGIN } from '@/services/http';
import styles from './styles';

/** Swipeable photos. `urls` must be public, because the images load without a bearer token. */
export default function PhotoCarousel({ urls }) {
  const { t } = useTranslation('listings');
  const scrollViewRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const total = urls.length;

  function scrollByPages(pageCount) {
    const index = (activeIndex + pageCount + total) % total;
    scrollViewRef.current.scrollTo({ x: index * width, animated: false });
  }

  function handleScroll({ nativeEvent }) {
    if (width > 0) setActiveIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        role="group"
        aria-label={t('fields.photos')}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}
      >
        {urls.map((url, index) => (
          <View key={url} style={[styles.page, { width }]}>
            {/* Only the active photo and its neighbors load, since 20 can total over 10 MB. */}
            {Math.abs(index - activeIndex) <= 1 && (
              <Image
                source={`${SERVER_ORIGIN}${url}`}
                accessibilityLabel={t('photo', { number: index + 1, total })}
                style={styles.photo}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {total > 1 && (
        <View style={styles.controls}>
          <IconButton
            variant="bare"
            icon="chevron-back"
            label={t('previousPhoto')}
            onPress={() => scrollByPages(-1)}
          />
          <Text variant="tag" tone="text">
            {t('files:position', { number: activeIndex + 1, total })}
          </Text>
          <IconButton
            variant="bare"
            icon="chevron-forward"
            label={t('nextPhoto')}
            onPress={() => scrollByPages(1)}
          />
        </View>
      )}
    </View>
  );
}
