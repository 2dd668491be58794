import get from 'lodash/get.js';
import { createContext, useState } from 'react';

export const FieldFramesContext = createContext(null);

function createFrames() {
  const views = new Map();
  const scroll = { current: null };
  const content = { current: null };
  const topOf = (name) =>
    new Promise((resolve) => views.get(name).measureLayout(content.current, (x, y) => resolve(y)));

  return {
    views,
    scroll,
    content,
    withErrors: (errors) => [...views.keys()].filter((name) => get(errors, name)),

    // Scrolls to the highest of these fields, and gives its view.
    async reveal(names) {
      const tops = await Promise.all(names.map(topOf));
      const y = Math.min(...tops);

      scroll.current?.scrollTo({ y });

      return views.get(names[tops.indexOf(y)]);
    },
  };
}

/** Knows where each field of a form is on screen, so that the first error can be scrolled into view. */
export const useFieldFrames = () => useState(createFrames)[0];
