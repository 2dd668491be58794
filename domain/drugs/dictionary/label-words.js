// The words that a pharmacy label puts around a drug's name. Model-labelled, and not reviewed by a pharmacist.
const wordsOf = (text) => new Set(text.trim().split(/\s+/));

/** Salts and esters, with their abbreviations. Straight after a drug's name they add no ingredient. */
export const SALTS = wordsOf(`
  ace acet acetate acetonide anhydrous aspartate axetil benzoate bes besy besyl besylate bisulfate bit bitart bitartrate
  br brom bromide butyrate camsylate carb chl chlor chloride cilexetil cit citrate cl cyp cypionate dec decanoate dihcl
  dihydrate dihydrochloride dimesylate dip diprop dipropionate dipotassium disodium enanthate estolate etexilate fum
  fumarate furoate gluc gluconate hbr hcl hemifumarate hemihydrate hippurate hyc hycl hyclate hydrobromide hydrochloride
  lactate mac macro macrocrystal macrocrystalline macrocrystals mal malate maleate mcr medoxomil mes mesylate micronized mono
  monohyd monohydrate mononit na napsylate nitrate oxalate palmitate pam pamoate phos phosphate polacrilex polistirex pot potassium prop
  propanediol propionate proxetil saccharate sod sodium succ succinate succnt sul sulf sulfate tar tart tartrate tosylate trihydrate
  tromethamine valerate
`);

/** Minerals that are the salt of these few drugs, and an ingredient of their own beside any other. */
export const MINERAL_SALTS = new Map([
  ['calcium', /vastatin$|^(docusate|fenoprofen|leucovorin|mupirocin)$/],
  ['carbonate', /^sevelamer$/],
  ['mag', /prazole$/],
  ['magnesium', /prazole$/],
  ['zinc', /^bacitracin$/],
]);

/*
 * Units, release forms and dose forms, besides the words of RxTerms' own forms. Letters that mark an added ingredient, such
 * as D, DM, HC, PM and Plus, must never be here.
 */
export const NEUTRAL_WORDS = wordsOf(`
  act actuat actuation cc day g gm gram grams h hour hours hr hrs iu mcg meq mg mgs ml puff puffs u unit units unt var
  cd cr dr ds ec er es ir la odt sa sl sr tr xl xr xt ext rel sustained controlled immediate enteric coated orally
  cap caplet caplets caps capsules chew chewables chews chw comprimido comprimidos capsula capsulas conc concentrate crm disc
  diskus drop drops elix elixir flexpen flextouch gelcap gelcaps gummies gummy handihaler hfa inh inj jarabe kwikpen liq
  liqui liquigels gels loz mdi neb nebulizer nebulization oin oint pack packet packets patches pill pills pkt pow powd pwd
  respimat ellipta softgel softgels sol soln solostar spr sprinkle sprinkles sup supp suppositories sus susp syp syr syrup
  tab tableta tabletas tablets tabs vial
  aer aerosol amp ampule cp cplt disper dispersible dosepak dosepk sachet sprnk tb
  ear eye im iv op oph ophth opth po subcutaneous td top
  adult adults child children childrens infant infants junior s extra regular maximum max strength low generic nda nf otc usp
`);

/**
 * Words that join two drugs. With no drug after them, as in "Senna Plus", they hint at an ingredient that is not named.
 */
export const JOINING_WORDS = wordsOf('and con for plus w with y');

/** What an allergy list puts beside the name of a drug, a food or a pollen. */
export const ALLERGY_WORDS = wordsOf(`
  agents allergic allergies allergy animal antibiotic antibiotics based blocker blockers class containing derivatives drug
  drugs family house inhibitor inhibitors medication medications meds other products related tree alergia medicamentos
`);

export const REACTIONS = wordsOf(`
  anaphylaxis angioedema cause caused causes confusion cough diarrhea hives intolerance intolerant itching mild nausea rash
  reaction sensitivity severe stomach swelling upset vomiting ronchas sarpullido
`);
