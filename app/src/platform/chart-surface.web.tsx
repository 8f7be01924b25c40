import { CanvasRenderer } from 'echarts/renderers';
import type { ReactElement, RefObject } from 'react';

// The SVG renderer writes style attributes, which the pages' security policy forbids.
export const chartRenderer = { install: CanvasRenderer, name: 'canvas' };

export function ChartSurface({ surface }: { surface: RefObject<null> }): ReactElement {
  return <div ref={surface} dir="ltr" />;
}
