import { flattenSections, groupItems } from "@/utils/common/list-sections";

test("marks the first and the last item after each header", () => {
  expect(flattenSections([{ key: "book", title: "Books", items: [{ id: "a" }, { id: "b" }] }])).toEqual([
    { type: "header", key: "book", title: "Books" },
    { type: "item", key: "book/a", item: { id: "a" }, isFirst: true, isLast: false },
    { type: "item", key: "book/b", item: { id: "b" }, isFirst: false, isLast: true },
  ]);
});

test("omits the header of an empty section", () => {
  expect(flattenSections([{ key: "book", title: "Books", items: [] }])).toEqual([]);
});

test.each(["7", "__proto__"])("keeps the section %s in the order of its first item", (key) => {
  const sections = groupItems(["a", key, "b", key], String, String);
  expect(sections.map(({ items }) => items)).toEqual([["a"], [key, key], ["b"]]);
});
