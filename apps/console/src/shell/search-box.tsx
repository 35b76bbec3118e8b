import { Kbd, TextInput } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { Form } from 'react-router';

export function SearchBox(): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  useHotkeys([['/', () => input.current?.select()]]);
  return (
    <Form action="/search" role="search" style={{ flex: '0 1 440px' }}>
      <TextInput
        ref={input}
        name="q"
        aria-label="Search"
        placeholder="Phone, name, account or reference"
        autoComplete="off"
        variant="filled"
        leftSection={<Search size={15} />}
        rightSection={<Kbd size="xs">/</Kbd>}
      />
    </Form>
  );
}
