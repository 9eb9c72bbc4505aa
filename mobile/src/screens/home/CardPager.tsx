import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, useColors } from '../../theme';

interface CardPagerProps {
  firstPage: ReactNode;
  renderSecondPage: (contentWidth: number) => ReactNode;
  /** What a screen reader calls the action that shows each page. */
  pageLabels: [string, string];
}

/** Two pages that swipe sideways. The dots switch page too, for a gloved hand. */
export function CardPager({ firstPage, renderSecondPage, pageLabels }: CardPagerProps) {
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  // Rendering the second page only after the first scroll shortens the app's start.
  const [hasScrolled, setHasScrolled] = useState(false);
  const otherPageIndex = pageIndex === 0 ? 1 : 0;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => {
          setHasScrolled(true);
          setPageIndex(event.nativeEvent.contentOffset.x > width / 2 ? 1 : 0);
        }}
      >
        <View style={[styles.page, width > 0 && { width }]}>{firstPage}</View>
        <View style={[styles.page, { width }]}>
          {hasScrolled && renderSecondPage(width - 2 * SPACING.lg)}
        </View>
      </ScrollView>
      <Touchable
        aria-label={pageLabels[otherPageIndex]}
        hitSlop={{ top: SPACING.xl }}
        onPress={() => scrollViewRef.current?.scrollTo({ x: otherPageIndex * width })}
        style={styles.dots}
      >
        {[0, 1].map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === pageIndex
                ? { width: 16, backgroundColor: colors.primary }
                : { backgroundColor: colors.outline },
            ]}
          />
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING.lg },
  dots: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 26,
    paddingHorizontal: SPACING.xl,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
