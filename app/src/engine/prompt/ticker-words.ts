import { createWordSet } from './word-set';

/** Widely traded tickers that are not English words, so they count in any case and position. */
export const KNOWN_TICKERS = createWordSet(`
  aal aapl abbv abnb adbe afrm amat amc amd amgn amzn arkk asml avgo axp baba bac bidu bkng blk bmy
  bp ccl cmcsa cmg cper crm crwd crwv csco cvna cvs cvx dba ddog dell dia dkng ebay eem efa etsy
  ewz fcx fdx fslr fxi gdx ge gld gme goog googl gs hyg ibit ibm intc intu ionq ivv iwm jnj jpm ko
  kre lcid lly lmt lrcx lulu lyft mara mcd meli meta mrk mrna mrvl msft mstr mu ndx nflx nio nke
  nvda nvo orcl oxy panw pdd pfe pltr pplt pypl qcom qqq rblx rddt rivn rklb roku rtx sbux schd
  schw slv smci smh sofi soxl soxx soyb spx spy sqqq tgt tlt tmus tqqq tsla tsm txn ual uber ung
  unh uso uvxy vix voo vti vxx vz weat wfc wmt xbi xle xlf xli xlk xlp xlu xlv xom xop
`);

/** Tickers that are also among COMMON_WORDS, so they count only when typed in capitals. */
export const COMMON_WORD_TICKERS = createWordSet(`
  all app are be big bill bull can cash fast fun go good has it key life love low main net next now
  on open out path play post pump real run safe see so spot team tech top two well you
`);

/** English words and trading terms that are short enough to be mistaken for a ticker. */
export const COMMON_WORDS = createWordSet(`
  a about above after again ago ah all also am an and any app are as asap ask at atm away back bad
  band base be bear beat been below best bet bid big bill both break bro btw buck bull but buy by
  calc call calls came can cant cap case cash ceo chart check close come cool could cpi cross curve
  cut data date day days dead deep delta did dip dips dive do does doing done dont down draw drop
  drops dte dude due dump each earn easy edge else end ends eod eom eow eps er est et etf even ever
  exp fade fair fall falls far fast fed feel fell few find fine flat fly fomc for free from fun
  fund fyi gain gap gdp get gets give go goes going gone good got had half has have he hear hello
  help her here hey hi high him his hit hits hmm hold holds home hope hot how huh hv i id idea idk
  if ill im imo in inc into ipo ira iron is ish isnt it itm its iv ive jump just keep key kind know
  land last late leap left leg less let lets level life like line live lmk lol long look lose loss
  lot lots love low lower made main make many mark max may maybe me mean mid might min mind month
  moon more most move much must my name near need net new news next nice no nor not now nyse odds
  of off oh ok okay old omg on once one only oops open opex or otm our out over own paid pass past
  path pay peak per pick pin plan play plot pls plus plz pop pops post price prob pt pull pump push
  put puts quick rally range rate reach read real rest ride rip rips rise risk roll rose run runs
  safe said same say says sec see seem sell send set she shot show side sink sit sits slip so soar
  sold some soon sort spot stay stays still stock stop such sup sure take talk tank tap tbh team
  tech tell term test than thank that the them then there they thing think this thru thx til till
  time to today too top tops total touch trade true try turn two uh uhh um umm under until up upon
  us usa usd use very via view vol vs wait want was way we week well went were what whats when
  where which who why wide will win wish with won wont work worth would wow wtf yeah year yep yes
  yet yo yolo you xmas your ytd zone
`);
