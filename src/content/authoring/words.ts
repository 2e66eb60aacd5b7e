import type { Markup } from "../../domain/typeset/markup";

/** 12500 is "12,500". */
export function grouped(amount: number | string): string {
  return String(amount).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** Dollars, with cents only where there are any: $12, $1,250.50. */
export function money(dollars: number): Markup {
  return `\\$${grouped(dollars.toFixed(2).replace(/\.00$/, ""))}`;
}

/** "1 apple", "3 apples". A plural that takes more than an s is given. */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${grouped(count)} ${count === 1 ? singular : plural}`;
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
