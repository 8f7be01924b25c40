import { type ComponentType, createElement } from 'react';
import { createRoot } from 'react-dom/client';

export function mount<Props extends object>(component: ComponentType<Props>, props: Props): void {
  createRoot(document.getElementById('root') as HTMLElement).render(createElement(component, props));
}
