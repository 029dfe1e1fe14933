/** Collects the substitutions that each feature applies in the default language. */
import { scaleProgress, type Task } from '../../runtime/task';
import { parseFeatureBlocks, splitWords, type FeatureBlock } from './feature-blocks';
import {
  countExpandedNames,
  defineClass,
  parseSubstitutions,
  type FeatureScope,
  type Substitution,
} from './feature-rules';

export interface RuleList {
  readonly substitutions: Substitution[];
  /** Whether some rule is not among `substitutions`. */
  hasOtherRules: boolean;
  label: string | undefined;
}

/** Statements that hold no rule of their own. */
const SETTING_KEYWORDS = ['lookupflag', 'subtable', 'languagesystem'];

function createRuleList(): RuleList {
  return { substitutions: [], hasOtherRules: false, label: undefined };
}

/** A name for Windows escapes UTF-16 code units as four hexadecimal digits. */
function readLabel({ items }: FeatureBlock): string | undefined {
  const labels = items.map((item) =>
    typeof item === 'string' ? /^name\s*(?:3\b[^"]*)?"([^"]*)"/.exec(item)?.[1] : undefined,
  );
  return labels
    .find(Boolean)
    ?.replace(/\\([0-9a-f]{4})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** Returns the rules by feature tag. A `table` block is listed as a feature with other rules. */
export function* readFeatureCode(
  code: string,
  hasGlyph: FeatureScope['hasGlyph'],
): Task<Map<string, RuleList>> {
  const root = yield* scaleProgress(parseFeatureBlocks(code), 0, 0.5);
  const scope: FeatureScope = { hasGlyph, classes: new Map(), expandedNameCount: 0 };
  const features = new Map<string, RuleList>();
  const lookups = new Map<string, RuleList>();

  function addRules(rules: RuleList, added: readonly Substitution[] | null | undefined): void {
    if (!added) rules.hasOtherRules = true;
    for (const substitution of added ?? []) {
      countExpandedNames(scope, substitution.inputs.length + substitution.outputs.length);
      rules.substitutions.push(substitution);
    }
  }

  function* readBlock(block: FeatureBlock, rules: RuleList): Task<void> {
    let isDefaultLanguage = true;
    const applyLookup = (name: string) => {
      const lookup = isDefaultLanguage ? lookups.get(name) : undefined;
      addRules(rules, lookup?.substitutions);
      if (lookup?.hasOtherRules) rules.hasOtherRules = true;
    };

    for (const item of block.items) {
      yield 0.5;
      if (typeof item !== 'string') {
        const [keyword, name = ''] = item.header;
        if (keyword === 'featureNames') {
          rules.label ??= readLabel(item);
        } else if (keyword === 'lookup') {
          const lookup = createRuleList();
          yield* readBlock(item, lookup);
          lookups.set(name, lookup);
          if (block !== root) applyLookup(name);
        } else if (block === root) {
          const feature = features.get(name) ?? createRuleList();
          features.set(name, feature);
          yield* readBlock(item, feature);
        } else {
          rules.hasOtherRules = true;
        }
      } else if (/^(pos|enum|markClass)/.test(item)) {
        // Positioning is most of a large file, and needs no splitting into words.
        rules.hasOtherRules = true;
      } else {
        const words = splitWords(item);
        const [keyword = '', argument = ''] = words;
        if (argument === '=') defineClass(words, scope);
        else if (keyword === 'script') isDefaultLanguage = true;
        else if (keyword === 'language') isDefaultLanguage = argument === 'dflt';
        else if (keyword === 'lookup') applyLookup(argument);
        else if (!SETTING_KEYWORDS.includes(keyword)) {
          addRules(rules, isDefaultLanguage ? parseSubstitutions(words, scope) : null);
        }
      }
    }
  }

  yield* readBlock(root, createRuleList());
  return features;
}
