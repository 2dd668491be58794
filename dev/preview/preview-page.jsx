import './preview-page.css';

import { createRoot } from 'react-dom/client';

import { Logins } from './panel/logins.jsx';
import { PhoneWithPanel } from './panel/phone-with-panel.jsx';
import { openControls } from './saved-controls.js';

const hasTwo = new URLSearchParams(location.search).get('phones') === '2';
const phones = (hasTwo ? [1, 2] : [1]).map((number) => ({ number, id: `${import.meta.env.RUN_ID}-${number}` }));

createRoot(document.getElementById('root')).render(
  <>
    <header>
      <h1>Porchlight preview</h1>
      <Logins />
      <a href={hasTwo ? '?' : '?phones=2'}>{hasTwo ? 'Show one phone' : 'Add a second phone'}</a>
    </header>
    <main>
      {phones.map(({ id, number }) => (
        <PhoneWithPanel key={id} controls={openControls(id)} name={`Phone ${number}`} phoneId={id} />
      ))}
    </main>
  </>,
);
