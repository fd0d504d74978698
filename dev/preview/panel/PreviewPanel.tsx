import type { ReactElement } from 'react';
import type { FakeServices } from '../../fakes/createFakeServices';
import { PANEL_SECTIONS } from './sections';
import { PANEL_STYLESHEET } from './stylesheet';

interface PreviewPanelProps {
  /** Undefined until the framed app has loaded. */
  services: FakeServices | undefined;
  onClose?: () => void;
}

export function PreviewPanel({ services, onClose }: PreviewPanelProps): ReactElement {
  return (
    <aside className="preview-panel" aria-label="Dev panel">
      <style>{PANEL_STYLESHEET}</style>
      <header className="row">
        <div>
          <h1>Cairnwell preview</h1>
          <p>These controls stand in for the phone.</p>
        </div>
        {onClose && <button onClick={onClose}>Close</button>}
      </header>
      {services &&
        PANEL_SECTIONS.map(({ title, Section }) => (
          <section key={title} aria-label={title}>
            <h2>{title}</h2>
            <Section services={services} />
          </section>
        ))}
    </aside>
  );
}
