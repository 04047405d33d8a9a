import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { colors } from '../../src/styles/tokens.json';
import type { Customer } from './customers';
import { BANK_NAME } from './settings';

const FAQ_ANSWERS = {
  'How do I pay?':
    'Turn the screen on and hold the back of your phone to the terminal. On an iPhone, open Taplet first.',
  'Do I need an internet connection?':
    'Only to add a card. Each card can make up to 10 payments offline, and is topped up when you are online again.',
  'Why was I asked to unlock for a small amount?':
    'For your security we ask now and then, and whenever several small payments add up.',
  'Can I pay abroad?': 'Yes, wherever contactless Visa or Mastercard is accepted.',
  'My wallet is locked. What now?': 'Call us. We check that it is you, then unlock the wallet.',
  'I lost my phone. What should I do?':
    'Call us at once. We remove the wallet from that phone, and your plastic cards keep working.',
};

function declareColors(palette: Record<string, string>): string {
  const declarations = Object.entries(palette).map(([name, value]) => `--color-${name}:${value}`);
  return `:root{${declarations.join(';')}}`;
}

function renderPage(title: string, content: ReactNode): string {
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${BANK_NAME}`}</title>
        <style>{declareColors(colors.light)}</style>
        <style media="(prefers-color-scheme: dark)">{declareColors(colors.dark)}</style>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/bank.css" />
      </head>
      <body>
        <header>{BANK_NAME}</header>
        <main>
          <h1>{title}</h1>
          {content}
        </main>
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}

export function renderSignInPage(customers: Customer[]): string {
  return renderPage(
    'Sign in',
    <>
      <p>Choose a test customer to continue to Taplet.</p>
      <form method="post" className="panel">
        {customers.map(({ id, name, description }) => (
          <button key={id} name="accountId" value={id}>
            <span className="avatar" aria-hidden>
              {name[0]}
            </span>
            <span>
              <strong>{name}</strong>
              <small>{description}</small>
            </span>
          </button>
        ))}
      </form>
    </>,
  );
}

export function renderFaqPage(): string {
  return renderPage(
    'Paying with Taplet',
    <div className="panel">
      {Object.entries(FAQ_ANSWERS).map(([question, answer]) => (
        <details key={question}>
          <summary>{question}</summary>
          <p>{answer}</p>
        </details>
      ))}
    </div>,
  );
}
