import "react-native-svg"

// The sources of phosphor-react-native pass className, which SvgProps does not declare.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string
  }
}
