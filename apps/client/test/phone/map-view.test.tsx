import { fireEvent, render, screen } from "@testing-library/react-native";
import { MapView } from "../../src/platform/map/map-view";

const DEPOT = { id: "depot", kind: "place", label: "Depot", lat: 48, lng: 2 } as const;

function renderMap(props = {}) {
  render(
    <MapView
      label="Map"
      height={200}
      minSpan={1}
      tiles={null}
      markers={[DEPOT]}
      lines={[]}
      {...props}
    />,
  );
  return screen.UNSAFE_getByProps({ logo: false });
}

test("without tiles the map's only source is the bundled outline", () => {
  const { sources } = JSON.parse(renderMap().props.mapStyle);
  expect(Object.keys(sources)).toEqual(["outline"]);
});

test("a tap gives its latitude and longitude", () => {
  const onPress = jest.fn();
  fireEvent(renderMap({ onPress }), "press", { nativeEvent: { lngLat: [2.35, 48.85] } });
  expect(onPress).toHaveBeenCalledWith({ lat: 48.85, lng: 2.35 });
});
