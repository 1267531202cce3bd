<!-- The share sheet can hand out exports, and no other stored file. -->
<paths>
    <files-path name="exports" path="storage/exports/" />
</paths>
