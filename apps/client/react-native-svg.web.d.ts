import "react-native-svg";

// The package's web declarations omit SvgProps, which Lucide's props extend.
declare module "react-native-svg" {
  interface SvgProps {
    color?: string;
    strokeWidth?: number;
  }
}
