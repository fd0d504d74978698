import { createRoot } from 'react-dom/client';
import type { FakeServices } from '../../fakes/createFakeServices';
import { PreviewPanel } from './PreviewPanel';

/** The top centre of every screen is margin or title, never a control. */
const TOGGLE_STYLE = `
  position: fixed; top: 0; left: calc(50% - 24px); width: 48px; height: 14px; padding: 0;
  border: 0; border-radius: 0 0 8px 8px; background: #10211f; color: #fff;
  font: 600 9px/14px system-ui, sans-serif; cursor: pointer;`;

function openPanelDialog(services: FakeServices): void {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);
  dialog.className = 'preview-dialog';
  dialog.addEventListener('close', () => {
    root.unmount();
    dialog.remove();
  });
  root.render(<PreviewPanel services={services} onClose={() => dialog.close()} />);
  dialog.showModal();
}

/** Adds one DOM button. With inline requires, no panel module is evaluated until it is pressed. */
export function mountPanelToggle(services: FakeServices): void {
  const button = document.createElement('button');
  button.id = 'preview-toggle';
  button.textContent = 'DEV';
  button.ariaLabel = 'Open the dev panel';
  button.style.cssText = TOGGLE_STYLE;
  button.addEventListener('click', () => openPanelDialog(services));
  document.body.append(button);
}
