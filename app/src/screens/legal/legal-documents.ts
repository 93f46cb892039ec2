interface LegalDocument {
  title: string;
  sections: { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: Record<'terms' | 'privacy', LegalDocument> = {
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'What Corridor is',
        text: 'Corridor is a research and education tool. It gives no investment, tax or legal advice, places no trades and guarantees no result. You are responsible for your own decisions.',
      },
      {
        heading: 'Prices and odds',
        text: 'Quotes can be delayed, stale or wrong. Odds and premiums come from a model, and text from the AI model can contain mistakes. Check every figure at your broker. Market data is for your personal use.',
      },
      {
        heading: 'Corridor Pro',
        text: 'Pro is a subscription billed to your store account at the price and period shown before you buy. It renews automatically unless you cancel at least 24 hours before the period ends. You can manage or cancel it from Settings, and your store handles refunds.',
      },
      {
        heading: 'Without Pro',
        text: 'Commodity analysis stays free, and everything you saved stays readable when Pro ends.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'No account, no tracking',
        text: 'Corridor has no sign-in, analytics, advertising or device identifiers.',
      },
      {
        heading: 'Your records',
        text: 'Setups, notes, case studies and settings are stored only on this phone and are left out of cloud backups. Deleting the app deletes them. A shared card never includes your note.',
      },
      {
        heading: 'What reaches our server',
        text: 'The app asks our server for prices by symbol. The server holds your network address in memory only to limit the request rate. It never stores or logs it.',
      },
      {
        heading: 'The AI model',
        text: 'When you ask a question or use the advisor, that text or scenario goes through our server to a third-party AI model. Our server does not store or log it. Do not include personal details.',
      },
      {
        heading: 'Purchases',
        text: 'Your store handles payment. Corridor learns only whether Pro is active, and keeps that on this phone.',
      },
    ],
  },
};
