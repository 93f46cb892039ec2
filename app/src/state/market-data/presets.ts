export interface PresetSymbol {
  symbol: string;
  label: string;
  assetClass: 'commodity' | 'etf' | 'equity';
  proOnly: boolean;
}

/** Each commodity is a fund that holds its futures. */
export const PRESETS: readonly PresetSymbol[] = [
  { symbol: 'SOYB', label: 'Soybeans', assetClass: 'commodity', proOnly: false },
  { symbol: 'CORN', label: 'Corn', assetClass: 'commodity', proOnly: false },
  { symbol: 'WEAT', label: 'Wheat', assetClass: 'commodity', proOnly: false },
  { symbol: 'CPER', label: 'Copper', assetClass: 'commodity', proOnly: false },
  { symbol: 'SPY', label: 'S&P 500 ETF', assetClass: 'etf', proOnly: true },
  { symbol: 'QQQ', label: 'Nasdaq-100 ETF', assetClass: 'etf', proOnly: true },
  { symbol: 'NVDA', label: 'Nvidia', assetClass: 'equity', proOnly: true },
  { symbol: 'AAPL', label: 'Apple', assetClass: 'equity', proOnly: true },
  { symbol: 'TSLA', label: 'Tesla', assetClass: 'equity', proOnly: true },
];

export const COMMODITY_PRESETS = PRESETS.filter((preset) => preset.assetClass === 'commodity');
export const PRO_PRESETS = PRESETS.filter((preset) => preset.proOnly);

export function isFreeSymbol(symbol: string): boolean {
  return PRESETS.some((preset) => preset.symbol === symbol && !preset.proOnly);
}

export function isCommodity(symbol: string): boolean {
  return COMMODITY_PRESETS.some((preset) => preset.symbol === symbol);
}

/** "Corn fund" or "Nvidia". Null for a symbol that is not a preset. */
export function getSymbolName(symbol: string): string | null {
  const preset = PRESETS.find((candidate) => candidate.symbol === symbol);
  if (!preset) return null;
  return preset.assetClass === 'commodity' ? `${preset.label} fund` : preset.label;
}
