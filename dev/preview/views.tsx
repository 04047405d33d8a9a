import { Children, useCallback, type ReactNode } from 'react';

import type { PagerProps, PlatformViews, WebPageProps } from '../../src/platform/types';

function Pager({ children, pageIndex, onPageChange }: PagerProps): ReactNode {
  // A pager on a hidden screen has no width, so it scrolls to its page whenever it is resized.
  const observePager = useCallback(
    (pager: HTMLDivElement) => {
      const observer = new ResizeObserver(() => pager.scrollTo(pageIndex * pager.clientWidth, 0));
      observer.observe(pager);
      return () => observer.disconnect();
    },
    [pageIndex],
  );

  return (
    <div
      ref={observePager}
      className="pager"
      onScrollEnd={({ currentTarget: { scrollLeft, clientWidth } }) =>
        onPageChange(Math.round(scrollLeft / clientWidth))
      }
    >
      {Children.map(children, (page) => (
        <div>{page}</div>
      ))}
    </div>
  );
}

function WebPage({ url, title, onLoad }: WebPageProps): ReactNode {
  return <iframe className="web-page" src={url} title={title} onLoad={onLoad} />;
}

export const BROWSER_VIEWS: PlatformViews = { Pager, WebPage };
