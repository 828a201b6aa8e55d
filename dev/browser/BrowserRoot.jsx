import { createRuntime } from '../../src/runtime/createRuntime';
import { DEV_API_PORT, DevApp } from '../DevApp';
import { browserAdapters } from './browserAdapters';

// The transform makes the body the containing block of modals, which are position: fixed.
const PHONE_FRAME_CSS = `
  @media (min-width: 520px) {
    html { background: #d9d6cd; }
    body {
      width: 390px; height: min(844px, 100vh); margin: max(0px, 50vh - 422px) auto 0;
      transform: translateZ(0); clip-path: inset(0 round 28px);
    }
  }
`;

// A covered screen keeps its layout, as on a phone. Under `display: none`, FlashList
// measures each row as 0 high and renders the whole list.
const COVERED_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

const searchParams = new URLSearchParams(window.location.search);
const runtime = createRuntime({
  apiUrl: `http://${window.location.hostname}:${searchParams.get('apiPort') ?? DEV_API_PORT}`,
  adapters: browserAdapters,
});

export default function BrowserRoot() {
  return (
    <>
      <style>{PHONE_FRAME_CSS}</style>
      <style>{COVERED_SCREEN_CSS}</style>
      <DevApp
        runtime={runtime}
        hasTestLogins={searchParams.get('testLogins') !== 'off'}
      />
    </>
  );
}
