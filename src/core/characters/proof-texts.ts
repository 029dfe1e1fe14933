import type { CharacterSetId } from './types';

export interface ProofText {
  readonly label: string;
  readonly text: string;
}

const BASIC_LATIN_TEXTS: readonly ProofText[] = [
  { label: 'Pangram', text: 'The quick brown fox jumps over the lazy dog.' },
  { label: 'Tricky pairs', text: 'AVATAR To Ty Wa Yo LT PA F. r, “A”' },
  { label: 'Lowercase', text: 'nnonoo minimum hamburgefontsiv' },
  { label: 'Capitals', text: 'HHOHOO SPHINX OF BLACK QUARTZ, JUDGE MY VOW' },
  { label: 'Numbers', text: '0123456789 $17.40 (25%) 3/4 11:47' },
];

const PROOF_TEXTS: Readonly<Record<CharacterSetId, readonly ProofText[]>> = {
  latin: [
    ...BASIC_LATIN_TEXTS,
    { label: 'Spanish', text: '¿Qué soñó el pingüino? ¡Más azúcar, aquí!' },
    { label: 'French', text: 'À Noël, le garçon goûte l’œuf près de l’île.' },
    { label: 'German', text: 'Zwölf Bären grüßen „Österreich“ übermütig.' },
    { label: 'Portuguese', text: 'As lições do avô estão à mão, você vê?' },
  ],
  nordic: [
    ...BASIC_LATIN_TEXTS,
    { label: 'Danish and Norwegian', text: 'Blåbær og fløde på Ærø, Ål i Østersøen.' },
    { label: 'Swedish and Finnish', text: 'Åsa äter på ön. Hyvää yötä, šakki!' },
    { label: 'Icelandic', text: 'Þú sérð nýja bók á fjörðum Íslands.' },
  ],
  vietnamese: [
    ...BASIC_LATIN_TEXTS,
    { label: 'Vietnamese', text: 'Tiếng Việt, Ẳ Ỗ Ự, thường' },
    { label: 'Vietnamese tones', text: 'à á ả ã ạ ầ ấ ẩ ẫ ậ ờ ớ ở ỡ ợ ừ ứ ử ữ ự ì í ỉ ĩ ị' },
  ],
  kana: [
    { label: 'Hiragana', text: 'いろはにほへと、ちりぬるを。わかよたれそ、つねならむ。' },
    { label: 'Katakana', text: '「コーヒー・カップ」とジャズピアノ' },
    { label: 'Voiced and small kana', text: 'がぎぐげご ぱぴぷぺぽ きゃきゅきょ ちょっと' },
  ],
  thai: [
    { label: 'Thai', text: 'วันนี้อากาศดี เราไปเที่ยวน้ำตกกันไหม' },
    { label: 'Thai marks', text: 'ที่ น้ำ ป่า ปี่ ฟ้า ญู ฐุ ฎุ กตัญญู' },
  ],
};

/** The proof texts of the sets, in order and without repeats. No set gives the Latin basics. */
export function listProofTexts(setIds: readonly CharacterSetId[]): readonly ProofText[] {
  if (setIds.length === 0) return BASIC_LATIN_TEXTS;
  return [...new Set(setIds.flatMap((setId) => PROOF_TEXTS[setId]))];
}
