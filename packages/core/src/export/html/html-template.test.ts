import { describe, expect, it } from 'vitest';
import { buildHtml } from './html-template';

describe('buildHtml', () => {
  it('escapes every character that has a meaning in an element or an attribute', () => {
    expect(buildHtml`<p>${`<&>"'`}</p>`.toString()).toBe('<p>&lt;&amp;&gt;&quot;&#39;</p>');
  });

  it('escapes the text of a nested template once', () => {
    expect(buildHtml`<p>${buildHtml`<b>${'&'}</b>`}</p>`.toString()).toBe('<p><b>&amp;</b></p>');
  });

  it('escapes the strings of a nested array', () => {
    expect(buildHtml`${['<', [buildHtml`<br>`, '>']]}`.toString()).toBe('&lt;<br>&gt;');
  });

  it('renders 0, and nothing for false or null', () => {
    expect(buildHtml`${0}${false}${null}`.toString()).toBe('0');
  });
});
