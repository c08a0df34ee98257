import { expect, test } from "vitest";
import { findSeaPort } from "../src/features/tracking/sea-ports";

test.for([
  ["LE HAVRE, FRANCE", "FRLEH"],
  ["Yantian (Shenzhen)", "CNYTN"],
  ["Port of Hai Phong", "VNHPH"],
  ["anvers", "BEANR"],
  ["Atlantis", undefined],
])("%s is the port %s", ([text, code]) => {
  expect(findSeaPort(text)?.code).toBe(code);
});
