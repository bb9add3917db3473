overlay: 1.0.0
info: { title: Go struct tags, version: 1.0.0 }
actions:
  - description: Queries scan into the generated models; an array field reads a JSON column.
    target: $.components.schemas..properties[?(@.type == 'array')]
    update:
      x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
