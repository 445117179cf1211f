import {revealBidiControls} from '../../domain/text';
import type {RichText, RunbookBlock, StepBlocks, TextSpan} from './types';

type TextValue = string | number | RichText;

/**
 * Template tag for prose. A backtick in a literal starts or ends a code span. An interpolated
 * string is always text, whatever it contains.
 */
export function buildText(literals: TemplateStringsArray, ...values: TextValue[]): RichText {
  const spans: TextSpan[] = [];
  let isCode = false;

  function appendSpan(span: TextSpan): void {
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.isCode === span.isCode) {
      lastSpan.text += span.text;
    } else if (span.text !== '') {
      spans.push({text: span.text, isCode: span.isCode});
    }
  }

  literals.forEach((literal, index) => {
    literal.split('`').forEach((text, partIndex) => {
      isCode = partIndex > 0 ? !isCode : isCode;
      appendSpan({text, isCode});
    });
    const value = values[index] ?? [];
    if (typeof value === 'object') {
      value.forEach(appendSpan);
    } else {
      appendSpan({text: revealBidiControls(String(value)), isCode});
    }
  });
  return spans;
}

/** Template tag with the rules of `buildText`. */
export function buildParagraph(
  literals: TemplateStringsArray,
  ...values: TextValue[]
): RunbookBlock {
  return {kind: 'paragraph', text: buildText(literals, ...values)};
}

export function createCommandBlock(...commands: string[]): RunbookBlock {
  return {kind: 'commands', commands};
}

/** Returns `names` as code spans that are separated by commas. */
export function joinNames(names: readonly string[]): RichText {
  return names.flatMap((name, index) => buildText`${index > 0 ? ', ' : ''}\`${name}\``);
}

/** Returns the instructions of a step that has no command, with `reason`. */
export function createRefusalBlocks(reason: string): StepBlocks {
  return {
    checkBefore: [],
    action: [buildParagraph`This step has no command. ${reason}`],
    checkAfter: [],
    rollback: [],
  };
}
