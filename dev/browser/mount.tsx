import { createRoot } from 'react-dom/client';

import { App } from '../../apps/mobile/src/App';
import { createBrowserServices } from './browserServices';
import { Controls } from './Controls';

function element(id: string): HTMLElement {
  const found = document.getElementById(id);
  if (!found) throw new Error(`The page has no #${id}`);
  return found;
}

export function mount(): void {
  const { services, ...levers } = createBrowserServices();
  createRoot(element('app')).render(<App services={services} />);
  createRoot(element('controls')).render(<Controls {...levers} />);
  element('controls').showPopover();
}
