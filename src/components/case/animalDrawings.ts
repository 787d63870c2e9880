import bird from "@iconify-icons/fluent-emoji-flat/bird";
import cat from "@iconify-icons/fluent-emoji-flat/cat-face";
import chicken from "@iconify-icons/fluent-emoji-flat/chicken";
import cow from "@iconify-icons/fluent-emoji-flat/cow-face";
import deer from "@iconify-icons/fluent-emoji-flat/deer";
import dog from "@iconify-icons/fluent-emoji-flat/dog-face";
import duck from "@iconify-icons/fluent-emoji-flat/duck";
import sheep from "@iconify-icons/fluent-emoji-flat/ewe";
import fish from "@iconify-icons/fluent-emoji-flat/fish";
import frog from "@iconify-icons/fluent-emoji-flat/frog";
import goat from "@iconify-icons/fluent-emoji-flat/goat";
import hamster from "@iconify-icons/fluent-emoji-flat/hamster";
import hedgehog from "@iconify-icons/fluent-emoji-flat/hedgehog";
import horse from "@iconify-icons/fluent-emoji-flat/horse-face";
import lizard from "@iconify-icons/fluent-emoji-flat/lizard";
import llama from "@iconify-icons/fluent-emoji-flat/llama";
import mouse from "@iconify-icons/fluent-emoji-flat/mouse-face";
import otter from "@iconify-icons/fluent-emoji-flat/otter";
import parrot from "@iconify-icons/fluent-emoji-flat/parrot";
import pig from "@iconify-icons/fluent-emoji-flat/pig-face";
import rabbit from "@iconify-icons/fluent-emoji-flat/rabbit-face";
import rat from "@iconify-icons/fluent-emoji-flat/rat";
import snake from "@iconify-icons/fluent-emoji-flat/snake";
import turtle from "@iconify-icons/fluent-emoji-flat/turtle";

import type { Animal } from "@/core/case/animal";

export const ANIMAL_DRAWINGS: Record<Animal, { body: string }> = {
  bird,
  cat,
  chicken,
  cow,
  deer,
  dog,
  duck,
  fish,
  frog,
  goat,
  hamster,
  hedgehog,
  horse,
  lizard,
  llama,
  mouse,
  otter,
  parrot,
  pig,
  rabbit,
  rat,
  sheep,
  snake,
  turtle,
};
