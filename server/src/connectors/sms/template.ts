type PlaceholderValues = Record<string, string>;

/** Replaces each {name} in one pass, so a placeholder inside a value stays text. */
export function fillTemplate(template: string, values: PlaceholderValues): string {
  const valuesByName = new Map(Object.entries(values));
  return template.replace(
    /\{(\w+)\}/g,
    (placeholder, name: string) => valuesByName.get(name) ?? placeholder
  );
}

export function fillTemplates(templates: Record<string, string>, values: PlaceholderValues) {
  return Object.fromEntries(
    Object.entries(templates).map(([name, template]) => [name, fillTemplate(template, values)])
  );
}
