/** Normalized abbreviations in English, Spanish, French, Italian, Portuguese and German addresses. */
const FULL_WORDS_BY_ABBREVIATION = new Map<string, string[]>(
  Object.entries({
    n: ["north"],
    s: ["south", "san", "santa", "santo", "sao"],
    e: ["east"],
    w: ["west"],
    ne: ["northeast"],
    nw: ["northwest"],
    se: ["southeast"],
    sw: ["southwest"],
    al: ["alameda"],
    aly: ["alley"],
    av: ["avenue", "avenida"],
    avda: ["avenida"],
    ave: ["avenue"],
    bd: ["boulevard"],
    blvd: ["boulevard", "bulevar"],
    c: ["calle"],
    ch: ["chemin"],
    cir: ["circle"],
    cl: ["close", "calle"],
    cres: ["crescent"],
    cso: ["corso"],
    ct: ["court"],
    ctra: ["carretera"],
    dr: ["drive", "doctor", "docteur", "doutor"],
    estr: ["estrada"],
    fbg: ["faubourg"],
    ft: ["fort"],
    gdns: ["gardens"],
    gral: ["general"],
    hts: ["heights"],
    hwy: ["highway"],
    imp: ["impasse"],
    lgo: ["largo"],
    ln: ["lane"],
    mt: ["mount", "mont", "monte"],
    pca: ["praca"],
    pkwy: ["parkway"],
    pl: ["place", "plaza", "platz"],
    pso: ["paseo"],
    pt: ["point"],
    pza: ["plaza", "piazza"],
    pzza: ["piazza"],
    r: ["rue", "rua"],
    rd: ["road"],
    rod: ["rodovia"],
    rte: ["route"],
    sq: ["square"],
    st: ["street", "saint"],
    sta: ["santa"],
    ste: ["sainte"],
    str: ["strasse", "strada"],
    ter: ["terrace"],
    tpke: ["turnpike"],
    trav: ["travessa"],
    trl: ["trail"],
    tv: ["travessa"],
    v: ["via"],
    vle: ["viale"],
    wy: ["way"],
  }),
);

/** Returns `word` and every word that it abbreviates. */
export function expandAbbreviation(word: string): string[] {
  return [word, ...(FULL_WORDS_BY_ABBREVIATION.get(word) ?? [])];
}

const FULL_WORDS = new Set([...FULL_WORDS_BY_ABBREVIATION.values()].flat());

/** Returns whether `word` is common enough in addresses to have an abbreviation, as "street" and "north" are. */
export function isCommonWord(word: string): boolean {
  return FULL_WORDS.has(word);
}
