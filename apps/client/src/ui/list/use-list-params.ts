import { endpoints } from "@iom/core/contract/api";
import type { Endpoint } from "@iom/core/contract/endpoint";
import { useNavigation, useRoute } from "@react-navigation/native";
import type { ListName } from "../../data/use-paged-query";
import type { ListParams } from "../../navigation/routes";

/** The search, filter and order live in the URL, so that back and reload keep them. */
export function useListParams<Params = ListParams>(
  name: ListName,
): [Params, (changes: Params) => void] {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const { input }: Endpoint = endpoints[name];
  // An outdated bookmark falls back to the defaults.
  const validParams = Object.entries(params).filter(
    ([key, value]) => input.shape[key]?.safeParse(value).success,
  );
  return [
    Object.fromEntries(validParams) as Params,
    (changes) => navigation.setParams(changes as never),
  ];
}
