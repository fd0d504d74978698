import { useState, type CSSProperties, type ReactElement } from 'react';
import type { FakeServices } from '../../fakes/createFakeServices';
import { PreviewPanel } from './PreviewPanel';

/** The top centre of every screen is margin or title, never a control. */
const TOGGLE_STYLE: CSSProperties = {
  position: 'fixed',
  inset: '0 auto auto calc(50% - 24px)',
  width: 48,
  padding: 0,
  border: 0,
  borderRadius: '0 0 8px 8px',
  font: '600 9px/14px system-ui, sans-serif',
  color: 'white',
  background: 'black',
  cursor: 'pointer',
};

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** The lock screen is a modal, and the panel controls how its prompt answers. */
function showAboveModals(button: HTMLButtonElement | null): void {
  button?.showPopover();
}

/** With inline requires, no panel module is evaluated until the button is pressed. */
export function PanelToggle({ services }: { services: FakeServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  return isOpen ? (
    <dialog ref={showDialog} className="preview-dialog" onClose={closePanel}>
      <PreviewPanel services={services} onClose={closePanel} />
    </dialog>
  ) : (
    <button
      ref={showAboveModals}
      id="preview-toggle"
      popover="manual"
      aria-label="Open the dev panel"
      style={TOGGLE_STYLE}
      onClick={() => setIsOpen(true)}
    >
      DEV
    </button>
  );
}
