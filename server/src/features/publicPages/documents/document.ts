import type {Language, Wording} from '#contract/common/wording';
import {html, type Html} from '../../../services/pages/html.ts';
import type {Operator} from '../operator.ts';

export interface DocumentSection {
  heading: Wording;
  paragraphs: Wording[];
}

export type Document = (operator: Operator) => DocumentSection[];

export function renderSections(sections: DocumentSection[], language: Language): Html {
  return html`${sections.map(
    ({heading, paragraphs}) =>
      html`<h2>${heading[language]}</h2>
        ${paragraphs.map(paragraph => html`<p>${paragraph[language]}</p>`)}`,
  )}`;
}
