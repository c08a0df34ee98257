import { terms } from "./terms";

export const PIECE_UNITS = terms`
  PIECES?, PCS?, PCES?, EACH, EA, UNITS?, UNITES?, NOS, NR, UNIDADES, UNID, UNDS?, UDS?, UN, U
  PEZZI, PZAS?, PZS?, PECAS?, STUCK, STCK, STUKS?, STK, ST, ADET, AD, SZT, KS, BUC, CAI, CHIEC
  个, 只, 件, 台, 条, 支, 把, 個, 本, 枚, 개
`;
export const DOZEN_UNITS = terms`DOZENS?, DOZS?, DZNS?, DZS?, DOUZAINES?, DOCENAS?, 打`;
export const GROSS_UNITS = terms`GROSS, GRS`;
export const CARTON_UNITS = terms`
  CARTONS?, CARTON[EI], CTNS?, (?<!NR )CRT, CT, M/C, CASES?, CS, BOX(?:ES)?, BXS?, KARTON(?:S|IE)?, KART, KTN?
  COLIS, COLL[IO], CAJAS?, CAIXAS?, CXS?, CJ, KOLI, DOOS, THUNG, 箱
`;
export const VOLUME_UNITS = terms`CBM, M3, CU FT, CFT`;
const OTHER_UNITS = terms`
  SETS?, PAIRS?, PAIRES?, PAAR, PARES, PAR, PRS?, PACKS?, PACKETS?, PKS?, PKTS?, PKGS?, BAGS?
  ROLLS?, ROLLEN?, RL, SHEETS?, BOTTLES?, BTLS?, CANS?, TINS?, JARS?, KITS?, LOTS?, BALES?, DRUMS?
  BUNDLES?, CARDS?, TUBES?, REAMS?, COILS?, PALLETS?, SACKS?, KGS?, MTS?, TONS?, LBS?, METERS?
  METRES?, MTRS?, YARDS?, YDS?, SQM, SQFT, M2, M, LTRS?, SATZ, PCK, VE, CF, CONF, KPL, OPAK, OP
  TAKIM, TK, CIFT, JUEGOS?, JG, BO, 套, 双, 包, 卷, 盒
`;

export const UNITS = terms`
  ${DOZEN_UNITS}, ${GROSS_UNITS}, ${CARTON_UNITS}, ${OTHER_UNITS}, ${PIECE_UNITS}
`;
