import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PagerView, { type PagerViewRef } from 'react-native-pager-view';

import type { PagerProps } from '../../types';

const styles = StyleSheet.create({ pager: { flex: 1 } });

export function Pager({ children, pageIndex, onPageChange }: PagerProps): ReactNode {
  const pager = useRef<PagerViewRef>(null);
  const selectedPageIndex = useRef(pageIndex);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    // After a swipe the pager is already settling on this page.
    if (pageIndex !== selectedPageIndex.current) {
      pager.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  return (
    <PagerView
      ref={pager}
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={({ nativeEvent: { position } }) => {
        selectedPageIndex.current = position;
        onPageChange(position);
      }}
    >
      {children}
    </PagerView>
  );
}
