import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { createPreview } from './services/createPreview';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';
import './preview.css';

suppressClickAfterDrag();
const preview = createPreview();
const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root".');
}

createRoot(container).render(
  <>
    <main className="phone">
      <App services={preview.services} />
    </main>
    <DeveloperPanel preview={preview} />
  </>,
);
