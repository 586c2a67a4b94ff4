import {createContext} from 'react';

/** True inside a card that is being swiped, where lifting the finger is no tap. */
export const SwipingContext = createContext(false);
