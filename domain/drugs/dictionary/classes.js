/*
 * The classes in which an allergy to one drug is a warning for the others. `names` is how an allergy list calls the class, in
 * English or Spanish, and `members` matches RxTerms' ingredients. Model-labelled, and not reviewed by a pharmacist.
 *
 * Cross-reactions between classes, such as penicillins with cephalosporins, are not listed. A class that is `namedOnly` is too
 * loose for one member to stand for the rest, so it matches only an allergy that names it.
 */
export const DRUG_CLASSES = [
  { names: /\b(p ?c ?ns?|pen+[aei]?[cs][ei]?l+[aei]*n[ae]?s?|pen [gv]|cillins?)\b/, members: /cillin\b/ },
  { names: /\bce(ph|f)[aeo]?l+[aeio]?spor[ie]n/, members: /^(cef|cephalexin)/ },
  { names: /\bcarbapenem/, members: /penem$/ },
  { names: /\b(beta|b) ?lactam/, members: /cillin\b|^cef|^cephalexin|penem$|^aztreonam/, namedOnly: true },
  {
    names: /\bsul(f|ph)(as?|ur|onamid[ae]s?|amidas?)\b/,
    members: /\bsulfa(methoxazole|diazine|cetamide|salazine)|^mafenide/,
  },
  { names: /\bmacrolid/, members: /thromycin/ },
  { names: /\bmycins?\b/, members: /m[yi]cin\b/, namedOnly: true },
  { names: /\btetrac[yi]clin/, members: /cycline$/ },
  { names: /quinolon/, members: /oxacin$/ },
  { names: /\baminogl[yu]cosid/, members: /^(amikacin|(genta|plazo)micin|(neo|paromo|strepto|tobra)mycin)$/ },
  { names: /\bnitroimidazol/, members: /^(metro|ti|sec)nidazole$/ },
  { names: /\bazoles?\b/, members: /conazole$|^clotrimazole$/ },
  {
    names: /\b(n ?saids?|aines?|non ?steroidal|anti ?inflam+ator)/,
    members:
      /(profen|fenac|oxicam|coxib|olac|fenamate)$|^(aspirin|diflunisal|indomethacin|nabumetone|naproxen|oxaprozin|salsalate|sulindac|tolmetin)$/,
  },
  {
    names: /\bsalic[yi]lat/,
    members: /salicylate$|^(aspirin|balsalazide|diflunisal|mesalamine|salsalate|sulfasalazine)$/,
  },
  {
    names: /\b(opi[oa]i?(d|t|ce)|opoid|narcotic)/,
    members:
      /(codeine|codone|morphone|fentanil|orphanol)$|^(buprenorphine|fentanyl|meperidine|methadone|morphine|nalbuphine|opium|pentazocine|tapentadol|tramadol)$/,
  },
  { names: /\b(ace(?! (bandage|wrap))|aceis?|ieca)\b/, members: /pril(at)?$/ },
  { names: /\b(arbs?|sartans?|angiotensin (ii )?receptor)\b/, members: /sartan$/ },
  { names: /\b(beta|b) ?blo(ck|q)/, members: /olol$|^(carvedilol|labetalol|sotalol)$/ },
  { names: /\bdihydropyridine/, members: /dipine$/ },
  { names: /\b(calcium channel|ccbs?\b)/, members: /dipine$|^(diltiazem|verapamil)$/, namedOnly: true },
  { names: /\be?statina?s?\b/, members: /vastatin$/ },
  { names: /\bth?iazid/, members: /thiazide$|^(chlorthalidone|indapamide|metolazone)$/ },
  { names: /\bloop diuretic/, members: /^(bumetanide|furosemide|torsemide)$/ },
  { names: /\bsulfon[yi]lurea/, members: /^(glimepiride|glipizide|glyburide)$/ },
  { names: /\bbenzo(s?\b|dia[zc]epin)/, members: /(azepam|azolam)$|^(chlordiazepoxide|clobazam|clorazepate)$/ },
  { names: /\bbarbitur/, members: /barbital$|^(butalbital|methohexital|primidone)$/ },
  {
    names: /\b(hydantoin|aromatic anticonvulsant)/,
    members: /(phenytoin|carba(ma)?zepine)$|^(phenobarbital|primidone)$/,
  },
  { names: /\b(ssris?|isrs)\b/, members: /citalopram$|^(fluoxetine|fluvoxamine|paroxetine|sertraline)$/ },
  { names: /\bsnris?\b/, members: /(venlafaxine|milnacipran)$|^duloxetine$/ },
  { names: /\b(tric[yi]clic|tcas?\b)/, members: /(triptyline|ipramine)$|^(amoxapine|doxepin)$/ },
  { names: /\b(ph|f)enoth?ia[zc]in/, members: /(phenazine|perazine)$|^(chlorpromazine|promethazine|thioridazine)$/ },
  { names: /\b(ppis?\b|proton pump)/, members: /(ome|lanso|panto|rabe)prazole$/ },
  { names: /\btriptan/, members: /triptan$/ },
  { names: /\bbi(sph|f)os(ph|f)onat/, members: /dronate$|^zoledronic/ },
  { names: /\bheparin/, members: /parin$/ },
  { names: /\bnitrates\b/, members: /^(isosorbide|nitroglycerin)/ },
  { names: /\b(caines?\b|local an(a)?esthetic|novocain)/, members: /caine$/ },
  {
    names: /(^|\b(?!non)\w+ )(cortico)?e?steroide?s?\b/,
    members: /(cortisone|predniso(lo)?ne|met(h)?asone|[de]sonide|cinolone|cinonide|betasol)$|^fluticasone$/,
    namedOnly: true,
  },
  {
    names: /\bantihistamin/,
    members:
      /(pheniramine|cetirizine|loratadine)$|^(dimenhydrinate|diphenhydramine|doxylamine|fexofenadine|hydroxyzine|meclizine)$/,
    namedOnly: true,
  },
  { names: /\binsulina?s?\b/, members: /^insulin/, namedOnly: true },
  { names: /\b(iodine|yodo)\b/, members: /iodi[nd]e/, namedOnly: true },
  { names: /\b(iron|hierro)\b/, members: /\b(iron|ferrous|ferric)\b/, namedOnly: true },
  { names: /\bestrogen/, members: /estradiol$|^estrogens/, namedOnly: true },
  { names: /\b(lithium|litio)\b/, members: /^lithium/ },
];

/** Ingredients that RxTerms lists apart, though one is a salt or mirror form of another, or turns into it in the body. */
export const CLOSE_RELATIVES = [
  /c[yi]clovir$/,
  /am(ph|f)etamine$/,
  /cetirizine$/,
  /^ferrous /,
  /loratadine$/,
  /methylphenidate$/,
  /modafinil$/,
  /predniso(lo)?ne$/,
  /^(pali|ris)peridone$/,
];
