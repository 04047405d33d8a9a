import type { PlatformViews } from '../../types';
import { Pager } from './Pager';
import { WebPage } from './WebPage';

/** A function, so that the views' modules are evaluated only when it is called. */
export function getNativeViews(): PlatformViews {
  return { Pager, WebPage };
}
