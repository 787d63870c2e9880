import PawPrint from "lucide-react-native/icons/paw-print";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { animalOf } from "@/core/case/animal";

import { Icon } from "../ui";
import { ANIMAL_DRAWINGS } from "./animalDrawings";

const SIZES = {
  small: { frame: "h-10 w-10 rounded-[12px]", picture: 26 },
  medium: { frame: "h-[52px] w-[52px] rounded-[16px]", picture: 34 },
  large: { frame: "h-16 w-16 rounded-[20px]", picture: 42 },
} as const;

interface SpeciesPictureProps {
  species: string;
  size?: keyof typeof SIZES;
}

export const SpeciesPicture = memo(function SpeciesPicture({
  species,
  size = "medium",
}: SpeciesPictureProps): ReactNode {
  const { frame, picture } = SIZES[size];
  const animal = animalOf(species);
  return (
    <View aria-hidden className={`items-center justify-center bg-accent-tint ${frame}`}>
      {animal ? (
        <SvgXml
          xml={`<svg viewBox="0 0 32 32">${ANIMAL_DRAWINGS[animal].body}</svg>`}
          width={picture}
          height={picture}
        />
      ) : (
        <Icon icon={PawPrint} color="accent" size={picture * 0.75} />
      )}
    </View>
  );
});
