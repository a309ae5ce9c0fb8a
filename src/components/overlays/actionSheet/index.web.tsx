import {createContext, use, useState} from 'react';
import {flushSync} from 'react-dom';
import {ListRow, RowGroup} from '../../ListRow';
import {Sheet} from '../Sheet';
import type {ActionSheets, Menu} from './types';

const MenuContext = createContext<(menu: Menu) => void>(() => {});

export const MenuProvider: ActionSheets['MenuProvider'] = ({children}) => {
  const [menu, setMenu] = useState<Menu>();
  return (
    <MenuContext value={setMenu}>
      {children}
      {menu && (
        <Sheet visible title={menu.title} onClose={() => setMenu(undefined)}>
          <RowGroup>
            {menu.actions.map(({label, destructive, onPress}) => (
              <ListRow
                key={label}
                title={label}
                inPlace
                danger={destructive}
                onPress={() => {
                  // The closing sheet hands the focus back, which would take it from what this opens.
                  flushSync(() => setMenu(undefined));
                  void onPress();
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </MenuContext>
  );
};

export const useActionSheet: ActionSheets['useActionSheet'] = () => use(MenuContext);
