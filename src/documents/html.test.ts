import { html } from './html';

describe('html', () => {
  it('escapes markup in a value', () => {
    expect(html`${'<b>Tom & Jerry</b>'}`.toString()).toBe('&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;');
  });

  it('escapes both kinds of quotes', () => {
    expect(html`${`12" Levi's`}`.toString()).toBe('12&quot; Levi&#39;s');
  });

  it('escapes the value of a nested template once', () => {
    expect(html`<p>${html`<b>${'A & B'}</b>`}</p>`.toString()).toBe('<p><b>A &amp; B</b></p>');
  });

  it('escapes and joins the elements of an array', () => {
    expect(html`${['<', html`<br />`, 2]}`.toString()).toBe('&lt;<br />2');
  });

  it('renders zero but not null, undefined or false', () => {
    expect(html`${null}${undefined}${false}${0}`.toString()).toBe('0');
  });
});
