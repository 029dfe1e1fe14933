export const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶ';
/** The full-size form of each of `SMALL_KANA`, in the same order. */
export const FULL_SIZE_KANA = 'あいうえおつやゆよわかけアイウエオツヤユヨワカケ';
