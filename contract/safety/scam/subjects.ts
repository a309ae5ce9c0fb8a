// What a message is about. `lexicon.ts` explains the notation.

export const SUBJECTS = {
  blik: ['blik*, blick, blic, bliczk*'],
  bankCode: [
    '(verification|security|confirmation|sms|bank|login|authorisation) code*, one time (password|code), otp',
    '(six|6) (digit*|numbers), kod(|u|em) (z|ze|od) (sms*|bank*|apk*|aplikacji), kod(|u) (sms|weryfik*|autoryz*)',
    'szesciocyfr*, (6|szesc) cyf*',
  ],
  code: ['code(|s), numbers, pin(|u), digits, kod(|u|y|em|zik|ow|ach), cyfr*, cyfer*, numerki'],
  giftCard: [
    '(gift|prepaid|store|game) (card*|voucher*|certificate*|code*), voucher*, coupon*, top (|it|me) up, airtime, recharge',
    'paysafe*, psc, neosurf, transcash, (|karta|karte|karty|kart|bon) (podarunkow*|upominkow*|przedplacon*), bon(|y|u|ow|em), kupon*, doladow*, doladuj*, zdrapk*',
    '(steam|itunes|apple|google|play|google play|amazon|razer|razer gold|xbox|ebay|psn|playstation|vanilla|sephora|walmart|target|netflix) (card*|code*|credit*|wallet)',
    '(kart|karta|karte|karty|karcie|kod|kodu|kody|bon) (|do|na) (steam*|itunes|apple|google|google play|amazon*|xbox*|playstation|psn|allegro|zalando|empik*|netflix*|rossman*), itunes, razer',
    '(roblox|uber|spotify|visa|googleplay) (card*|voucher*), steam wallet, scratch card*, egift*, kart(a|e|y) prezentow*, giftk*',
  ],
  crypto: [
    'crypto*, krypto*, bitcoin*, bitkoin*, bitomat*, btc, usdt, usdc, tether*, eth, ether*, solan(a|e|ie), doge*, altcoin*, memecoin*, nft*',
    'binance*, coinbase, bybit, metamask*, trust wallet, wallet address, adres portfela, coin(|s|a|y|ow), token*, blockchain*, staking*, mining, seed phrase',
    'litecoin*, xrp, kraken, zonda*, defi, airdrop*, monet(a|e), kopark*',
  ],
  investing: [
    'invest*, trading*, trade(|r|s), forex*, foreks*, broker*, futures, stocks, shares, exchange, platform(|a|e|y|ie), liquidity',
    'inwest*, zainwest*, gield*, akcj(e|ach), handluj*, pohandl*, trejd*',
    '(the|stock) market, portfolio, kurs(|y) walut, lokat*, obligacj*',
    'passive income, (dochod|dochodzie|dochodu) pasywn*, pasywn(y|ym|ego) dochod*, (guaranteed|daily) (profit*|returns), (pewny|gwarantowany) zysk',
  ],
  money: [
    'money, cash, funds, financial*, penny, amount, sum, savings, allowance, payment*, donation*',
    'pieniadz*, pieniedz*, pieniazk*, kas(a|e|y|ka|ke|ki), hajs*, fors(a|e|y), szmal*, gotowk*, grosz*, srodk(i|ow), kwot*, sum(a|e|y|ke), finansow*, oszczednosci, platnosc*, drobne',
    'contribution, dough, capital, fortune, a little something, something small, zlotowk*, kapital*, siano, mamon*, fundusze, datek, datk*',
    '(send|transfer) (something|anything|whatever), anything you (can|could) (send|spare|give), (wyslij|wyslac|wyslala|przelej|przelac) (cos|cokolwiek), (cos|cokolwiek) (przelac|wyslac)',
  ],
  sum: [
    '#sum, dollar*, euro(|s), pounds, bucks, quid, grand, tenner, fiver, hundred(|s), thousand(|s), usd, eur, gbp, pln, zloty*',
    'zl, zlote, zeta, dolar*, dolc*, funt(y|ow), stow(|a|e|y), stowk*, stowek, tysi(ac*|ecy|ak*), dych(|a|e|y), dyszk*, kafl*',
  ],
  number: ['#number, twenty, thirty, forty, fifty, dwiescie, trzysta, czterysta, piecset'],
  charge: [
    'fee(|s), charge(|s), customs, clearance, tax(|es), (a|the) fine, bail, deposit*, commission, penalty, upfront, duty',
    'oplat*, doplat*, clo, cla, celn*, kaucj*, zaliczk*, zadat(ek|ku), okup, prowizj*, podat(ek|ku), kar(a|e|y), mandat*, depozyt*, grzywn*',
  ],
  expense: [
    'rent, bill(|s), ticket(|s), flight, fare, visa, petrol, gas, fuel, groceries, food, hotel, tuition, repair*, electricity, insurance, uber, taxi, shipping, delivery',
    'czynsz*, rachunk*, bilet*, (za|na) lot, przelot, wiz(a|e|y), paliw*, benzyn*, zatank*, jedzeni*, hotel(u|em), napraw(a|e|y), prad, rat(a|y), na rate, czesne, dojazd, podroz, taksowk*, ubezpieczeni*',
    'nappies, diapers, train, internet, phone bill, data, mortgage payment, papers, permit, costs of, cost of, pieluch*, pampers*, mleko, pociag, autobus, zakupy, faktur*, mieszkanie, na zycie, dokumenty',
  ],
  bank: [
    'bank*, account, atm, card(|s), wallet, transaction, kont(o|a|u|em), koncie, kart(|a|e|y), karcie, portfel*, transakcj*',
  ],
  credentials: [
    '(card|bank|banking|account) (details|login|password|info*), card number, (credit|debit) card, cvv, cvc, expiry date, both sides, online banking, anydesk, teamviewer',
    '(dane|numer|zdjecie) (|twojej|swojej) karty, (login|haslo|dane|dostep) do (bank*|konta|logowania|portfela), pesel*, (skan|zdjecie) dowodu, obu stron',
    '(use|borrow) your (|credit) card, uzyc twojej karty, numbers on the back, cyfry z tylu, in your name, na (siebie|twoje nazwisko|twoje dane)',
    '(long|your card) number, on your card, your (login|password|pin), (twoj|swoj) (pin|login), (twoje|swoje) (haslo|dane), dat(a|e) waznosci',
    'use your (|bank) account, (swojego|twojego) konta',
    '(photo|picture|pic) of the (back|code|card|receipt), zdjecie kodu, z tylu karty',
  ],
  remittance: [
    'western union*, moneygram*, cash app, venmo, zelle, paypal*, revolut*, skrill, iban, (my|this) (|bank) account',
    '(moje|to|ten) (konto|rachunek), moj (numer|nr) konta, podam (konto|numer konta), zbiork*, zrzutk*, gofundme',
  ],
  app: [
    'whats ap*, wats ap*, what sap*, whatapp*, latsap*, wacap*, lacap*, wa, telegram*, tg, viber*, snap(|a|ie|chat*), signal(a|u|em)',
    '(on|to|via|use|have|got|na|przez|or|download|install|my|your) signal, ^ signal, line app, messenger*, mesenger*, skype*, wechat*, kik(|a|u), hangouts, google chat*',
    'gadu gadu, gg, threema, zangi, onlyfans, komunikator*',
    '(another|other|different) (app|platform|messenger), (inna|innej) (aplikacj*|apk*|apce)',
    'mes(a|ie), whatsup, watsup, tele, somewhere else, elsewhere, gdzie indziej, gdzies indziej, (off|outside) (the|this) (app|site), poza (apk*|aplikacj*|portal*)',
  ],
  socialNetwork: ['insta(|gram*), ig, discord*, facebook*, fb, fejs*, tiktok*'],
  contact: [
    '(your|ur|my) (|phone) number, (swap|exchange) numbers, email, e mail, gmail, username, (swoj|twoj|moj|daj|podaj|zostaw) (numer|nr), numerami, mail(|a|u|em), nick, namiar*',
    '(numer|nr) (telefonu|tel), your (phone|digits|contact*|handle|id), sms(|y|em|ach), moj e mail',
  ],
  address: ['#address'],
};
